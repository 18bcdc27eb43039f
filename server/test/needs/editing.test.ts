import { describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createOpenNeed,
  createQuotedNeed,
  getNeedStatus,
  needInput,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

describe('PUT /needs/{id}', () => {
  it('changes the fields before the first quote', async () => {
    const { client, needId } = await createOpenNeed(server);
    const changes = { title: 'Επισκευή θερμοσίφωνα', photos: [await uploadPhoto(client)] };

    const { body } = await client.put(`/needs/${needId}`, { ...needInput, ...changes });

    expect(body).toMatchObject(changes);
  });

  it('names the new town after a move', async () => {
    const { client, needId } = await createOpenNeed(server);

    const { body } = await client.put(`/needs/${needId}`, {
      ...needInput,
      lat: 38.2462,
      lng: 21.7351,
    });

    expect(body.regionName).toBe('Πάτρα');
  });

  it('moves the expiry with the deadline', async () => {
    const { client, needId } = await createOpenNeed(server, { need: { deadlineDays: 10 } });
    await client.put(`/needs/${needId}`, { ...needInput, deadlineDays: 1 }).expect(200);

    server.clock.advanceTime({ days: 2 });
    await server.runDueJobs();

    expect(await getNeedStatus(server, needId)).toBe('expired');
  });

  it('refuses an edit after the first quote', async () => {
    const { client, needId } = await createQuotedNeed(server);

    const { body } = await client.put(`/needs/${needId}`, needInput);

    expect(body.code).toBe('need_has_quotes');
  });

  it("answers 404 for another client's need", async () => {
    const { needId } = await createOpenNeed(server);
    const stranger = await createUser(server);

    await stranger.put(`/needs/${needId}`, needInput).expect(404);
  });

  it('notifies the providers whom the need matches only after the edit', async () => {
    const provider = await createVerifiedProvider(server, { categories: ['home'] });
    const { client, needId } = await createOpenNeed(server);
    await server.runDueJobs();

    await client.put(`/needs/${needId}`, { ...needInput, category: 'home' }).expect(200);
    await server.runDueJobs();

    expect(await listNotificationKinds(server, provider)).toEqual(['new_need']);
  });
});

describe('POST /needs/{id}/raise-budget', () => {
  it('raises the budget of a need with quotes', async () => {
    const { client, needId } = await createQuotedNeed(server);

    const { body } = await client.post(`/needs/${needId}/raise-budget`, { budgetCents: 35_000 });

    expect(body.budgetCents).toBe(35_000);
  });

  it('notifies the providers who have quoted', async () => {
    const { client, provider, needId } = await createQuotedNeed(server);

    await client.post(`/needs/${needId}/raise-budget`, { budgetCents: 35_000 });

    expect(await listNotificationKinds(server, provider)).toEqual(['budget_raised']);
  });

  it('refuses an amount that is not higher', async () => {
    const { client, needId } = await createOpenNeed(server);

    const { body } = await client.post(`/needs/${needId}/raise-budget`, { budgetCents: 30_000 });

    expect(body.code).toBe('budget_not_raised');
  });

  it('refuses an awarded need', async () => {
    const { client, needId } = await createAwardedNeed(server);

    const { body } = await client.post(`/needs/${needId}/raise-budget`, { budgetCents: 35_000 });

    expect(body.code).toBe('need_not_open');
  });

  it('does not notify a provider whom the client has blocked', async () => {
    const { client, provider, needId } = await createQuotedNeed(server);
    await client.put(`/me/blocks/${provider.id}`).expect(204);

    await client.post(`/needs/${needId}/raise-budget`, { budgetCents: 40_000 }).expect(200);

    expect(await listNotificationKinds(server, provider)).toEqual([]);
  });
});

describe('the suggestion of a higher budget', () => {
  it.each([
    [23, false],
    [25, true],
  ])('after %i hours without a quote is %s', async (hours, expectedSuggestion) => {
    const { client, needId } = await createOpenNeed(server);

    server.clock.advanceTime({ hours });

    const { body } = await client.get(`/needs/${needId}`);
    expect(body.suggestsHigherBudget).toBe(expectedSuggestion);
  });

  it('notifies the client after a day without a quote', async () => {
    const { client } = await createOpenNeed(server);

    server.clock.advanceTime({ hours: 25 });
    await server.runDueJobs();

    expect(await listNotificationKinds(server, client)).toEqual(['no_quotes']);
  });

  it('is not sent for a need with a quote', async () => {
    const { client } = await createQuotedNeed(server);

    server.clock.advanceTime({ hours: 25 });
    await server.runDueJobs();

    expect(await listNotificationKinds(server, client)).not.toContain('no_quotes');
  });
});
