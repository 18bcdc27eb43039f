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
      'quoteCount', count(*),
      'lowestAmountCents', min(amount_cents),
      'rank', min(price_rank) filter (where is_own),
      'differenceFromAcceptedCents',
        min(amount_cents) filter (where is_own and status = 'lost')
        - min(amount_cents) filter (where status = 'accepted')
    )
    from (
      select amount_cents, status, provider_id = ${providerId} as is_own,
        rank() over (order by amount_cents) as price_rank
      from quotes as competing_quotes
      where competing_quotes.need_id = ${needId} and competing_quotes.status <> 'withdrawn'
    ) as ranked_quotes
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
