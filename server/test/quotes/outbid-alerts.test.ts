import { describe, expect, it } from 'vitest';
import { createQuotedNeed } from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { createCompetingQuote } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function outbidProviderTwice(minutesApart: number) {
  const { provider, needId, quoteId } = await createQuotedNeed(server, { amountCents: 21_000 });
  const competitor = await createCompetingQuote(server, needId, 20_000);
  server.clock.advanceTime({ minutes: minutesApart });
  await provider.patch(`/quotes/${quoteId}`, { amountCents: 19_000 }).expect(200);
  await competitor.provider.patch(`/quotes/${competitor.quoteId}`, { amountCents: 18_000 });
  return listNotificationKinds(server, provider);
}

describe('outbid alerts', () => {
  it('alerts the provider who stops being the lowest', async () => {
    const { provider, needId } = await createQuotedNeed(server, { amountCents: 21_000 });

    await createCompetingQuote(server, needId, 20_999);

    expect(await listNotificationKinds(server, provider)).toEqual(['outbid']);
  });

  it('sends no alert for an equal amount', async () => {
    const { provider, needId } = await createQuotedNeed(server, { amountCents: 21_000 });

    await createCompetingQuote(server, needId, 21_000);

    expect(await listNotificationKinds(server, provider)).toEqual([]);
  });

  it('sends no alert to a provider who was not the lowest', async () => {
    const { needId } = await createQuotedNeed(server, { amountCents: 21_000 });
    const { provider } = await createCompetingQuote(server, needId, 25_000);

    await createCompetingQuote(server, needId, 20_000);

    expect(await listNotificationKinds(server, provider)).toEqual([]);
  });

  it('sends no alert to a provider who lowers their own quote', async () => {
    const { provider, quoteId } = await createQuotedNeed(server, { amountCents: 21_000 });

    await provider.patch(`/quotes/${quoteId}`, { amountCents: 19_000 }).expect(200);

    expect(await listNotificationKinds(server, provider)).toEqual([]);
  });

  it('sends one alert within an hour', async () => {
    expect(await outbidProviderTwice(59)).toEqual(['outbid']);
  });

  it('sends another alert after an hour', async () => {
    expect(await outbidProviderTwice(60)).toEqual(['outbid', 'outbid']);
  });
});
