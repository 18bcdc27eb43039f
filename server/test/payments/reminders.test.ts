import { describe, expect, it } from 'vitest';
import {
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  listNotificationKinds,
} from '../support/need-factories.js';
import { listChargeStatuses, runJobsAfter } from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function countReminders(client: TestUser) {
  const kinds = await listNotificationKinds(server, client);
  return kinds.filter((kind) => kind === 'payment_reminder').length;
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
});
