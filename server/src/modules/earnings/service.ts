import { eachMonthOfInterval, startOfMonth, subMonths } from 'date-fns';
import type { Database } from '../../database/database.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../http/pagination.js';
import { ATHENS_TIME_ZONE, athensTime, formatAthensDate } from '../../utils/athens-time.js';
import {
  countDecidedQuotes,
  listPaidNeedRows,
  sumAwaitingPayment,
  sumPaymentsByMonth,
  sumSavings,
} from './queries.js';
import type { Earnings, PaidNeed, Savings } from './schemas.js';

const MONTH_COUNT = 12;

async function listMonthlyEarnings(
  database: Database,
  providerId: string,
  now: Date,
): Promise<Earnings['months']> {
  const start = subMonths(startOfMonth(now, { in: athensTime }), MONTH_COUNT - 1);
  const sums = await sumPaymentsByMonth(database, providerId, new Date(start), ATHENS_TIME_ZONE);
  return eachMonthOfInterval({ start, end: now }, { in: athensTime })
    .map(formatAthensDate)
    .map(
      (month) => sums.find((sum) => sum.month === month) ?? { month, amountCents: 0, needCount: 0 },
    );
}

export async function getEarnings(
  database: Database,
  providerId: string,
  now: Date,
): Promise<Earnings> {
  const [months, awaitingPaymentCents, { acceptedCount, decidedCount }] = await Promise.all([
    listMonthlyEarnings(database, providerId, now),
    sumAwaitingPayment(database, providerId),
    countDecidedQuotes(database, providerId),
  ]);
  return {
    paidThisMonthCents: months.at(-1)?.amountCents ?? 0,
    awaitingPaymentCents,
    winRatePercent: decidedCount > 0 ? Math.round((100 * acceptedCount) / decidedCount) : null,
    months,
  };
}

export async function listPaidNeeds(
  database: Database,
  providerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PaidNeed>> {
  const position = decodeCursor(timeCursorSchema, cursor);
  const rows = await listPaidNeedRows(database, providerId, position, limit + 1);
  return createPage(rows, limit, ({ paidAt, id }) => ({ time: paidAt, id }));
}

/** Counts paid needs only, because a dispute can still cancel any other. */
export function getSavings(database: Database, clientId: string): Promise<Savings> {
  return sumSavings(database, clientId);
}
