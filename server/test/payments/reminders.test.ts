import { describe, expect, it } from 'vitest';
import { runJobsAfter } from '../support/jobs.js';
import { createCompletedNeed, createDoneNeed, createPaidNeed } from '../support/need-factories.js';
import { countNotifications } from '../support/notification-factories.js';
import { listChargeStatuses } from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute, resolveDisputeAsAgent } from '../support/trust-factories.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();

function countReminders(user: TestUser) {
  return countNotifications(server, user, 'payment_reminder');
}

describe('payment reminders', () => {
  it('are sent after 1, 3 and 7 days', async () => {
    const { client } = await createCompletedNeed(server);
    // An hour of slack covers a daylight saving change in the server's time zone.
    server.clock.advanceTime({ hours: 1 });

    const countsByDay = [];
    for (let day = 1; day <= 8; day += 1) {
      await runJobsAfter(server, { days: 1 });
      countsByDay.push(await countReminders(client));
    }

    expect(countsByDay).toEqual([1, 1, 2, 2, 2, 2, 3, 3]);
  });

  it('are sent once when several are overdue', async () => {
    const { client } = await createCompletedNeed(server);

    await runJobsAfter(server, { days: 8 });

    expect(await countReminders(client)).toBe(1);
  });

  it('are not sent for a paid need', async () => {
    const { client } = await createPaidNeed(server);

    await runJobsAfter(server, { days: 8 });

    expect(await countReminders(client)).toBe(0);
  });

  it('follow an auto-completion, which charges nothing', async () => {
    const { client } = await createDoneNeed(server);

    await runJobsAfter(server, { days: 8 });
    await runJobsAfter(server, { days: 2 });

    expect(await countReminders(client)).toBe(1);
    expect(listChargeStatuses(server)).toEqual([]);
  });

  it('follow a resolution whose charge is declined', async () => {
    const { client, needId } = await createDoneNeed(server);
    server.paymentGateway.behavior = 'decline';
    await resolveDisputeAsAgent(server, await openDispute(client, needId), 'resolved_provider');
    await server.runDueJobs();

    await runJobsAfter(server, { days: 2 });

    expect(await countReminders(client)).toBe(1);
  });

  it('resume after a dispute that outlasted them is withdrawn', async () => {
    const { client, needId } = await createCompletedNeed(server);
    const disputeId = await openDispute(client, needId);
    await runJobsAfter(server, { days: 8 });
    await client.post(`/disputes/${disputeId}/withdraw`).expect(200);

    await runJobsAfter(server, { days: 2 });

    expect(await countReminders(client)).toBe(1);
  });
});
