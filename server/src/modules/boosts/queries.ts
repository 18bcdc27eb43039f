import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { DB, Purchases } from '../../database/generated/schema.js';
import type { QuoteRow } from '../quotes/queries.js';

export type PurchaseRow = Selectable<Purchases>;

export function findPendingPurchase(
  database: Database,
  quote: QuoteRow,
): Promise<PurchaseRow | undefined> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('userId', '=', quote.providerId)
    .where('status', '=', 'pending')
    .where('quoteId', '=', quote.id)
    .executeTakeFirst();
}

export function findPurchaseByTransaction(
  database: Database,
  storeTransactionId: string,
): Promise<PurchaseRow | undefined> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('storeTransactionId', '=', storeTransactionId)
    .executeTakeFirst();
}

/** A credit is a successful purchase that has not boosted a quote yet. */
function selectCredits(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'purchases', object> {
  return database
    .selectFrom('purchases')
    .where('userId', '=', userId)
    .where('status', '=', 'succeeded')
    .where('appliedAt', 'is', null);
}

export async function countCredits(database: Database, userId: string): Promise<number> {
  const { count } = await selectCredits(database, userId)
    .select((builder) => builder.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function lockCredit(database: Database, userId: string): Promise<PurchaseRow | undefined> {
  return selectCredits(database, userId)
    .selectAll()
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export function insertPurchase(
  database: Database,
  purchase: Insertable<Purchases>,
): Promise<PurchaseRow> {
  return database.insertInto('purchases').values(purchase).returningAll().executeTakeFirstOrThrow();
}

export function updatePurchase(
  database: Database,
  purchaseId: string,
  changes: Updateable<Purchases>,
): Promise<PurchaseRow> {
  return database
    .updateTable('purchases')
    .set(changes)
    .where('id', '=', purchaseId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
