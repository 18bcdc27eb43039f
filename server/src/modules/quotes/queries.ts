import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Quotes } from '../../database/generated/schema.js';

export type QuoteRow = Selectable<Quotes>;

export function findOwnQuote(
  database: Database,
  quoteId: string,
  providerId: string,
): Promise<QuoteRow | undefined> {
  return database
    .selectFrom('quotes')
    .selectAll()
    .where('id', '=', quoteId)
    .where('providerId', '=', providerId)
    .executeTakeFirst();
}

export function listActiveQuotes(
  database: Database,
  needId: string,
): Promise<Pick<QuoteRow, 'providerId' | 'amountCents'>[]> {
  return database
    .selectFrom('quotes')
    .select(['providerId', 'amountCents'])
    .where('needId', '=', needId)
    .where('status', '=', 'active')
    .execute();
}

export function insertQuote(database: Database, quote: Insertable<Quotes>): Promise<QuoteRow> {
  return database.insertInto('quotes').values(quote).returningAll().executeTakeFirstOrThrow();
}

export function updateQuote(
  database: Database,
  quoteId: string,
  changes: Updateable<Quotes>,
): Promise<QuoteRow> {
  return database
    .updateTable('quotes')
    .set(changes)
    .where('id', '=', quoteId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Locks the needs on which the provider has an active quote, in id order to avoid deadlocks. */
export async function lockQuotedNeeds(
  database: Database,
  providerId: string,
  clientId: string | undefined,
): Promise<string[]> {
  let query = database
    .selectFrom('needs')
    .innerJoin('quotes', 'quotes.needId', 'needs.id')
    .select('needs.id')
    .where('quotes.providerId', '=', providerId)
    .where('quotes.status', '=', 'active');
  if (clientId) query = query.where('needs.clientId', '=', clientId);
  const needs = await query.orderBy('needs.id').forNoKeyUpdate('needs').execute();
  return needs.map((need) => need.id);
}

export async function markQuotesWithdrawn(
  database: Database,
  providerId: string,
  needIds: string[],
  now: Date,
): Promise<void> {
  await database
    .updateTable('quotes')
    .set({ status: 'withdrawn', updatedAt: now })
    .where('providerId', '=', providerId)
    .where('needId', 'in', needIds)
    .where('status', '=', 'active')
    .execute();
}

/** Records an alert for each provider with none after `cutoffTime`, and returns those providers. */
export async function claimOutbidAlerts(
  database: Database,
  alerts: { needId: string; providerIds: string[]; now: Date; cutoffTime: Date },
): Promise<string[]> {
  const { needId, providerIds, now, cutoffTime } = alerts;
  const rows = await database
    .insertInto('outbidAlerts')
    .values(providerIds.map((providerId) => ({ needId, providerId, sentAt: now })))
    .onConflict((conflict) =>
      conflict
        .columns(['needId', 'providerId'])
        .doUpdateSet({ sentAt: now })
        .where('outbidAlerts.sentAt', '<=', cutoffTime),
    )
    .returning('providerId')
    .execute();
  return rows.map((row) => row.providerId);
}

export async function listLatestMessages(
  database: Database,
  providerId: string,
  quoteCount: number,
): Promise<string[]> {
  const quotes = await database
    .selectFrom('quotes')
    .select('message')
    .where('providerId', '=', providerId)
    .orderBy('createdAt', 'desc')
    .limit(quoteCount)
    .execute();
  return quotes.map((quote) => quote.message);
}
