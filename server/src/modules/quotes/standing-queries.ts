import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.js';

export interface Standing {
  quoteCount: number;
  lowestAmountCents: number | null;
  rank: number | null;
  differenceFromAcceptedCents: number | null;
}

/** The figures of a need's quotes, as `providerId` may see them. Withdrawn quotes do not count. */
export function selectStanding(
  needId: string | Expression<string>,
  providerId: string | Expression<string>,
): RawBuilder<Standing> {
  return sql`(
    select json_build_object(
      'quoteCount', quote_count,
      'lowestAmountCents', lowest_amount,
      'rank', case when own_amount is not null
        then 1 + (select count(*) from unnest(amounts) as amount where amount < own_amount) end,
      'differenceFromAcceptedCents', own_lost_amount - accepted_amount
    )
    from (
      select count(*) as quote_count, min(amount_cents) as lowest_amount,
        array_agg(amount_cents) as amounts,
        min(amount_cents) filter (where provider_id = ${providerId}) as own_amount,
        min(amount_cents) filter (where provider_id = ${providerId} and status = 'lost')
          as own_lost_amount,
        min(amount_cents) filter (where status = 'accepted') as accepted_amount
      from quotes as competing_quotes
      where competing_quotes.need_id = ${needId} and competing_quotes.status <> 'withdrawn'
    ) as figures
  )`;
}

export async function getStanding(
  database: Database,
  needId: string,
  providerId: string,
): Promise<Standing> {
  const { standing } = await database
    .selectNoFrom(selectStanding(needId, providerId).as('standing'))
    .executeTakeFirstOrThrow();
  return standing;
}
