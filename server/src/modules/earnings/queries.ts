import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { Category, DB } from '../../database/generated/schema.js';
import { selectVisibleTitle } from '../needs/content-queries.js';

function selectReceivedPayments(
  database: Database,
  providerId: string,
): SelectQueryBuilder<DB, 'needs' | 'payments', object> {
  return database
    .selectFrom('needs')
    .innerJoin('payments', 'payments.needId', 'needs.id')
    .where('needs.awardedProviderId', '=', providerId)
    .where('needs.status', '=', 'paid')
    .where('payments.status', '=', 'succeeded');
}

export function sumPaymentsByMonth(
  database: Database,
  providerId: string,
  since: Date,
  timeZone: string,
): Promise<{ month: string; amountCents: number; needCount: number }[]> {
  return selectReceivedPayments(database, providerId)
    .select((builder) => [
      sql<string>`date_trunc('month', settled_at at time zone ${timeZone})::date`.as('month'),
      builder.fn.sum<number>('payments.amountCents').as('amountCents'),
      builder.fn.countAll<number>().as('needCount'),
    ])
    .where('payments.settledAt', '>=', since)
    .groupBy('month')
    .execute();
}

export function listPaidNeedRows(
  database: Database,
  providerId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<{ id: string; title: string; category: Category; amountCents: number; paidAt: Date }[]> {
  return selectReceivedPayments(database, providerId)
    .select([
      'needs.id',
      selectVisibleTitle(providerId).as('title'),
      'needs.category',
      'payments.amountCents',
      'payments.settledAt as paidAt',
    ])
    .where(isAfterCursor(['payments.settledAt', 'needs.id'], 'desc', cursor))
    .orderBy('payments.settledAt', 'desc')
    .orderBy('needs.id', 'desc')
    .limit(rowCount)
    .$narrowType<{ paidAt: NotNull }>()
    .execute();
}

export async function sumAwaitingPayment(database: Database, providerId: string): Promise<number> {
  const { amountCents } = await database
    .selectFrom('needs')
    .select(sql<number>`coalesce(sum(awarded_amount_cents), 0)`.as('amountCents'))
    .where('awardedProviderId', '=', providerId)
    .where('status', 'in', ['done_by_provider', 'completed'])
    .executeTakeFirstOrThrow();
  return amountCents;
}

export function countDecidedQuotes(
  database: Database,
  providerId: string,
): Promise<{ acceptedCount: number; decidedCount: number }> {
  return database
    .selectFrom('quotes')
    .select((builder) => [
      builder.fn.countAll<number>().filterWhere('status', '=', 'accepted').as('acceptedCount'),
      builder.fn.countAll<number>().as('decidedCount'),
    ])
    .where('providerId', '=', providerId)
    .where('status', 'in', ['accepted', 'lost'])
    .executeTakeFirstOrThrow();
}

export function sumSavings(
  database: Database,
  clientId: string,
): Promise<{ savedCents: number; paidNeedCount: number }> {
  return database
    .selectFrom('needs')
    .select((builder) => [
      sql<number>`coalesce(sum(budget_cents - awarded_amount_cents), 0)`.as('savedCents'),
      builder.fn.countAll<number>().as('paidNeedCount'),
    ])
    .where('clientId', '=', clientId)
    .where('status', '=', 'paid')
    .executeTakeFirstOrThrow();
}
