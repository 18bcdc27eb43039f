import { describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createOpenNeed,
  createQuotedNeed,
  createQuoteInput,
  getNeedStatus,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { createCompetingQuote } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();

function sendAcceptance(scenario: {
  client: TestUser;
  needId: string;
  quoteId: string;
  amountCents: number;
}) {
  const { client, needId, quoteId, amountCents } = scenario;
  return client.post(`/needs/${needId}/accept`, { quoteId, expectedAmountCents: amountCents });
}

describe('POST /needs/{id}/accept', () => {
  it('awards the need at the quoted amount', async () => {
    const scenario = await createQuotedNeed(server);

    const { body } = await sendAcceptance(scenario);

    expect(body).toMatchObject({
      status: 'awarded',
      awardedQuoteId: scenario.quoteId,
      awardedAmountCents: 21_000,
      awardedProvider: { id: scenario.provider.id },
    });
  });

  it('marks the other quotes lost', async () => {
    const scenario = await createQuotedNeed(server);
    const { provider } = await createCompetingQuote(server, scenario.needId, 25_000);

    await sendAcceptance(scenario);

    expect((await provider.get(`/needs/${scenario.needId}`)).body.ownQuote.status).toBe('lost');
  });

  it('notifies the winner and the other providers', async () => {
    const scenario = await createQuotedNeed(server);
    const { provider } = await createCompetingQuote(server, scenario.needId, 25_000);

    await sendAcceptance(scenario);

    expect(await listNotificationKinds(server, scenario.provider)).toEqual(['quote_won']);
    expect(await listNotificationKinds(server, provider)).toEqual(['quote_lost']);
  });

  it.each([
    [30_000, 21_000, 30],
    [20_000, 17_100, 15],
    [30_000, 30_000, 0],
  ])(
    'reports budget %i and amount %i as savingsPercent %i',
    async (budgetCents, amountCents, percent) => {
      const { client, needId } = await createAwardedNeed(server, {
        need: { budgetCents },
        amountCents,
      });

      expect((await client.get(`/needs/${needId}`)).body.savingsPercent).toBe(percent);
    },
  );

  it('answers 409 and leaves the need open when the price has changed', async () => {
    const scenario = await createQuotedNeed(server);
    const input = createQuoteInput(server, { amountCents: 25_000 });
    await scenario.provider.patch(`/quotes/${scenario.quoteId}`, input).expect(200);

    const { body } = await sendAcceptance(scenario);

    expect(body).toMatchObject({ status: 409, code: 'quote_changed' });
    expect(await getNeedStatus(server, scenario.needId)).toBe('open');
  });

  it('refuses a withdrawn quote', async () => {
    const scenario = await createQuotedNeed(server);
    await scenario.provider.post(`/quotes/${scenario.quoteId}/withdraw`);

    expect((await sendAcceptance(scenario)).body.code).toBe('quote_changed');
  });

  it('refuses a quote on another need', async () => {
    const scenario = await createQuotedNeed(server);
    const otherNeed = await createOpenNeed(server);

    expect((await sendAcceptance({ ...scenario, ...otherNeed })).body.code).toBe('quote_changed');
  });

  it("answers 404 to the quote's provider", async () => {
    const scenario = await createQuotedNeed(server);

    await sendAcceptance({ ...scenario, client: scenario.provider }).expect(404);
  });

  it('refuses a need past its deadline before the expiry job has run', async () => {
    const scenario = await createQuotedNeed(server);

    server.clock.advanceTime({ days: 4 });

    expect((await sendAcceptance(scenario)).body.code).toBe('need_not_open');
  });

  it('gives 20 simultaneous acceptances one winner', async () => {
    const { client, needId } = await createOpenNeed(server);
    const quotes = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        createCompetingQuote(server, needId, 20_000 + index * 100),
      ),
    );

    const responses = await Promise.all(
      quotes.map((quote) => sendAcceptance({ ...quote, client, needId })),
    );

    const storedQuotes = await server.database.selectFrom('quotes').select('status').execute();
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(storedQuotes.map(({ status }) => status).sort()).toEqual([
      'accepted',
      ...Array(19).fill('lost'),
    ]);
  });
});
