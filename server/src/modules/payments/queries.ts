import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Category, Payments } from '../../database/generated/schema.js';
import { selectVisibleTitle } from '../needs/content-queries.js';

export type PaymentRow = Selectable<Payments>;

/** The need's only payment that has not failed or, without one, its latest failed payment. */
export function findCurrentPayment(
  database: Database,
  needId: string,
): Promise<PaymentRow | undefined> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('needId', '=', needId)
    .orderBy(sql`status = 'failed'`)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function isDeclineRecorded(
  database: Database,
  needId: string,
  providerRef: string,
): Promise<boolean> {
  const payment = await database
    .selectFrom('payments')
    .select('id')
    .where('needId', '=', needId)
    .where('providerRef', '=', providerRef)
    .where('status', '=', 'failed')
    .executeTakeFirst();
  return payment !== undefined;
}

export function insertPayment(
  database: Database,
  payment: Insertable<Payments>,
): Promise<PaymentRow> {
  return database.insertInto('payments').values(payment).returningAll().executeTakeFirstOrThrow();
}

export function updatePayment(
  database: Database,
  paymentId: string,
  changes: Updateable<Payments>,
): Promise<PaymentRow> {
  return database
    .updateTable('payments')
    .set(changes)
    .where('id', '=', paymentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function incrementCompletedCount(
  database: Database,
  providerId: string,
): Promise<void> {
  await database
    .updateTable('providerProfiles')
    .set((builder) => ({ completedCount: builder('completedCount', '+', 1) }))
    .where('userId', '=', providerId)
    .execute();
}

interface ReceiptNeedRow {
  clientId: string;
  title: string;
  category: Category;
  budgetCents: number;
  clientName: string | null;
  providerName: string | null;
}

export function findReceiptNeed(
  database: Database,
  needId: string,
  userId: string,
): Promise<ReceiptNeedRow | undefined> {
  return database
    .selectFrom('needs')
    .innerJoin('users as client', 'client.id', 'needs.clientId')
    .innerJoin('users as provider', 'provider.id', 'needs.awardedProviderId')
    .select([
      'needs.clientId',
      selectVisibleTitle(userId).as('title'),
      'needs.category',
      'needs.budgetCents',
      'client.displayName as clientName',
      'provider.displayName as providerName',
    ])
    .where('needs.id', '=', needId)
    .where((builder) =>
      builder.or([builder('client.id', '=', userId), builder('provider.id', '=', userId)]),
    )
    .executeTakeFirst();
}
