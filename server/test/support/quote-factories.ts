import { submitQuote } from './need-factories.js';
import type { TestServer } from './test-server.js';
import { createVerifiedProvider } from './user-factories.js';

/** Adds a new provider's quote to a need. */
export async function createCompetingQuote(
  server: TestServer,
  needId: string,
  amountCents: number,
) {
  const provider = await createVerifiedProvider(server, {}, { displayName: 'Γιώργος Σφακιανάκης' });
  const message = 'Τιμή με τα υλικά.';
  const quoteId = await submitQuote(server, provider, needId, { amountCents, message });
  return { provider, quoteId, amountCents, message };
}

export async function getQuoteStatus(server: TestServer, quoteId: string) {
  const quote = await server.database
    .selectFrom('quotes')
    .select('status')
    .where('id', '=', quoteId)
    .executeTakeFirstOrThrow();
  return quote.status;
}
