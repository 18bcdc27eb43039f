import type pg from 'pg';
import type { RecordedCharge } from './fake-payment-gateway.js';

// Each query selects the rows that break its rule.
const violationQueries: Record<string, string> = {
  'a need has at most one winner': `
    select need_id from need_events where kind = 'accept' group by need_id having count(*) > 1`,
  'an awarded need points at its accepted quote': `
    select needs.id from needs left join quotes on quotes.id = awarded_quote_id
    where (awarded_quote_id is not null or needs.status not in ('open', 'cancelled', 'expired'))
      and (quotes.status, quotes.amount_cents, quotes.provider_id)
        is distinct from ('accepted'::quote_status, awarded_amount_cents, awarded_provider_id)`,
  'only an open need has active quotes': `
    select quotes.id from quotes join needs on needs.id = need_id
    where quotes.status = 'active' and needs.status <> 'open'`,
  'no quote exceeds the budget': `
    select quotes.id from quotes join needs on needs.id = need_id where amount_cents > budget_cents`,
  'a paid need has a successful payment of the accepted amount': `
    select id from needs where status = 'paid' and not exists (
      select from payments
      where need_id = needs.id and status = 'succeeded' and amount_cents = awarded_amount_cents)`,
  'a completed need has no successful payment': `
    select needs.id from needs join payments on need_id = needs.id
    where needs.status = 'completed' and payments.status = 'succeeded'`,
  'a need is disputed exactly while a dispute is unresolved': `
    select id from needs where (status = 'disputed') <> exists (
      select from disputes where need_id = needs.id and status in ('open', 'in_review'))`,
  "the last event has the need's status": `
    select id from needs where status is distinct from (
      select status from need_events where need_id = needs.id order by id desc limit 1)`,
  'only a paid need has reviews': `
    select reviews.id from reviews join needs on needs.id = need_id where status <> 'paid'`,
  "a provider's counters match the rows": `
    select user_id from provider_profiles
    where completed_count <>
        (select count(*) from needs where awarded_provider_id = user_id and status = 'paid')
      or (rating_count, rating_sum) <> (
        select count(*), coalesce(sum(stars), 0) from reviews
        where target_id = user_id and target_role = 'provider' and hidden_reason is null)`,
};

/** Returns the rules that the database or the gateway's charges break. */
export async function listViolations(pool: pg.Pool, charges: RecordedCharge[]): Promise<string[]> {
  const checks = Object.values(violationQueries).map((query) => `exists (${query})`);
  const { rows } = await pool.query(`select array[${checks.join(', ')}] as results`);
  const violations = Object.keys(violationQueries).filter((_rule, index) => rows[0].results[index]);

  const chargedNeedIds = charges
    .filter(({ status }) => status !== 'failed')
    .map(({ needId }) => needId);
  if (new Set(chargedNeedIds).size < chargedNeedIds.length) {
    violations.push('a need is charged at most once');
  }
  return violations;
}
