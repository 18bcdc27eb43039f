import { add, addHours, subMinutes, type Duration } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/unit-of-work.js';
import { getReminderInterval } from '../../src/modules/visits/rules.js';
import { remindOfVisit } from '../../src/modules/visits/service.js';
import { createAwardedNeed, createDoneNeed } from '../support/need-factories.js';
import { countNotifications, listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

function getTimeFromNow(duration: Duration) {
  return add(server.clock.getTime(), duration).toISOString();
}

function proposeVisit(party: TestUser, needId: string, scheduledAt = getTimeFromNow({ days: 5 })) {
  return party.put(`/needs/${needId}/visit`, { scheduledAt });
}

function confirmVisit(party: TestUser, needId: string, expectedScheduledAt: string) {
  return party.post(`/needs/${needId}/visit/confirm`, { expectedScheduledAt });
}

async function createProposedVisit() {
  const scenario = await createAwardedNeed(server);
  const scheduledAt = getTimeFromNow({ days: 3 });
  await proposeVisit(scenario.provider, scenario.needId, scheduledAt).expect(200);
  return {
    ...scenario,
    scheduledAt,
    reminderTime: getReminderInterval(new Date(scheduledAt)).start,
  };
}

async function createConfirmedVisit() {
  const scenario = await createProposedVisit();
  await confirmVisit(scenario.client, scenario.needId, scenario.scheduledAt).expect(200);
  return scenario;
}

async function runJobsAt(time: Date) {
  server.clock.setTime(time);
  await server.runDueJobs();
}

function countReminders(user: TestUser) {
  return countNotifications(server, user, 'visit_reminder');
}

describe('PUT /needs/{id}/visit', () => {
  it('offers the proposal to the other party', async () => {
    const { client, provider, needId, scheduledAt } = await createProposedVisit();

    expect((await client.get(`/needs/${needId}`)).body).toMatchObject({
      visit: { scheduledAt, proposedBy: provider.id, confirmedAt: null },
      allowedActions: expect.arrayContaining(['confirm_visit']),
    });
  });

  it('notifies the other party', async () => {
    const { client } = await createProposedVisit();

    expect(await listNotificationKinds(server, client)).toContain('visit_proposed');
  });

  it('replaces a confirmed visit with an unconfirmed one', async () => {
    const { client, needId } = await createConfirmedVisit();

    const { body } = await proposeVisit(client, needId);

    expect(body).toMatchObject({ proposedBy: client.id, confirmedAt: null });
  });

  it('keeps the confirmation when the same time is sent again', async () => {
    const { provider, needId, scheduledAt } = await createConfirmedVisit();

    const { body } = await proposeVisit(provider, needId, scheduledAt);

    expect(body.confirmedAt).toEqual(expect.any(String));
  });

  it.each([
    ['date_in_past', { minutes: -1 }],
    ['date_too_far', { years: 1, days: 1 }],
  ])('answers %s for a time %o from now', async (expectedCode, duration) => {
    const { client, needId } = await createAwardedNeed(server);

    const { body } = await proposeVisit(client, needId, getTimeFromNow(duration));

    expect(body.code).toBe(expectedCode);
  });

  it('refuses a need whose work is done', async () => {
    const { client, needId } = await createDoneNeed(server);

    await proposeVisit(client, needId).expect(409);
  });

  it('answers 404 to a user who is not a party', async () => {
    const { needId } = await createAwardedNeed(server);

    await proposeVisit(await createUser(server), needId).expect(404);
  });
});

describe('POST /needs/{id}/visit/confirm', () => {
  it('notifies the proposer', async () => {
    const { provider } = await createConfirmedVisit();

    expect(await listNotificationKinds(server, provider)).toContain('visit_confirmed');
  });

  it('refuses a proposal that has changed', async () => {
    const { client, provider, needId, scheduledAt } = await createProposedVisit();
    await proposeVisit(provider, needId).expect(200);

    expect((await confirmVisit(client, needId, scheduledAt)).body.code).toBe('visit_changed');
  });

  it('refuses the proposer', async () => {
    const { provider, needId, scheduledAt } = await createProposedVisit();

    await confirmVisit(provider, needId, scheduledAt).expect(409);
  });

  it('refuses a time that has passed', async () => {
    const { client, needId, scheduledAt } = await createProposedVisit();
    server.clock.advanceTime({ days: 4 });

    expect((await confirmVisit(client, needId, scheduledAt)).body.code).toBe('date_in_past');
  });

  it('accepts a repeated request', async () => {
    const { client, needId, scheduledAt } = await createConfirmedVisit();

    await confirmVisit(client, needId, scheduledAt).expect(200);
  });
});

describe('the visit reminder', () => {
  it.each([
    ['2027-01-15T00:30:00+02:00', '2027-01-14T18:00:00+02:00'],
    ['2027-03-28T10:00:00+03:00', '2027-03-27T18:00:00+02:00'],
  ])('for a visit at %s is due at %s', (scheduledAt, expectedTime) => {
    expect(getReminderInterval(new Date(scheduledAt)).start).toEqual(new Date(expectedTime));
  });

  it('reaches both parties the evening before', async () => {
    const { client, provider, reminderTime } = await createConfirmedVisit();

    await runJobsAt(addHours(reminderTime, 1));

    expect([await countReminders(client), await countReminders(provider)]).toEqual([1, 1]);
  });

  it('is not sent early', async () => {
    const { client, reminderTime } = await createConfirmedVisit();

    await runJobsAt(subMinutes(reminderTime, 1));

    expect(await countReminders(client)).toBe(0);
  });

  it('is sent once when its job runs twice', async () => {
    const { client, needId, reminderTime } = await createConfirmedVisit();
    await runJobsAt(addHours(reminderTime, 1));

    await runInTransaction(server.dependencies, (unitOfWork) => remindOfVisit(unitOfWork, needId));

    expect(await countReminders(client)).toBe(1);
  });

  it('is not sent for a visit that was replaced', async () => {
    const { client, needId, reminderTime } = await createConfirmedVisit();
    await proposeVisit(client, needId).expect(200);

    await runJobsAt(addHours(reminderTime, 1));

    expect(await countReminders(client)).toBe(0);
  });

  it('is not sent once the work is done', async () => {
    const { client, provider, needId, reminderTime } = await createConfirmedVisit();
    await provider.post(`/needs/${needId}/mark-done`).expect(200);

    await runJobsAt(addHours(reminderTime, 1));

    expect(await countReminders(client)).toBe(0);
  });
});
