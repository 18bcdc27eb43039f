import { createPaidNeed, createQuotedNeed, postNeed, submitQuote } from '../support/needs';
import type { Account, AccountInput, TestServer } from '../support/server';

const providerInput: AccountInput = {
  provider: { categories: ['technical', 'property_renovation', 'home'] },
};

/** Four open needs around Heraklion. The provider is second of three on the need `needId`. */
export async function createMarket(
  server: TestServer,
): Promise<{ provider: Account; needId: string }> {
  const provider = await server.createProvider(providerInput);
  const competitor = await server.createProvider(providerInput);
  const { client } = await createPaidNeed(server, { provider: competitor });

  const cleaningId = await postNeed(client, {
    title: 'Καθαρισμός μετά από μετακόμιση σε διαμέρισμα τρίτου ορόφου χωρίς ασανσέρ',
    category: 'home',
    budgetCents: 14_000,
  });
  await submitQuote(provider, cleaningId, 12_000, 'Με δικά μου υλικά, σε μία ημέρα.');
  const tilingId = await postNeed(client, {
    title: 'Πλακάκια μπάνιου',
    category: 'property_renovation',
    budgetCents: 140_000,
    deadlineDays: 1,
    lat: 35.2367,
    lng: 25.1597,
  });
  await submitQuote(competitor, tilingId, 109_000);
  const { needId } = await createQuotedNeed(server, { client, provider, amountCents: 24_500 });
  await submitQuote(competitor, needId, 21_000);
  await submitQuote(await server.createProvider(), needId, 28_000);
  await postNeed(client, {
    title: 'Συντήρηση κλιματιστικού',
    budgetCents: 9000,
    deadlineDays: 5,
    lat: 35.3128,
    lng: 25.3139,
  });
  return { provider, needId };
}
