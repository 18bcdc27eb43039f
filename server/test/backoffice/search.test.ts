import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { listVerifications } from '../../src/modules/backoffice/verification-queries.js';
import { createVerificationCase, listIds, signInAgent } from '../support/agent-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function searchVerifications(search: string) {
  return listIds(await signInAgent(server), `/verifications?${new URLSearchParams({ search })}`);
}

async function createApplicants(applicantCount: number) {
  await sql`
    with applicants as (
      insert into users (display_name, phone, is_provider, created_at)
      select 'Νίκος Παππάς', '+30' || 6900000000 + number, true, now()
      from generate_series(1, ${applicantCount}::integer) as number
      returning id
    ), profiles as (
      insert into provider_profiles (user_id, categories, bio, base_lat, base_lng, radius_km)
      select id, '{technical}', '', 35.3, 25.1, 30 from applicants
    )
    insert into verifications (user_id, created_at) select id, now() from applicants
  `.execute(server.database);
  await sql`vacuum analyze users, provider_profiles, verifications`.execute(server.database);
}

it.each(['ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩ', 'ΆΈΉΊΌΎΏΪΫ', 'αεηιουωιυ', 'ιυσ'])(
  'ignores the case and accents of %s',
  async (search) => {
    const displayName = 'αβγδεζηθικλμνξοπρστυφχψω άέήίόύώϊϋ ΐΰς';
    const { id } = await createVerificationCase(server, { displayName });

    expect(await searchVerifications(search)).toEqual([id]);
  },
);

it.each(['Ν%ς', 'Ν_κος', 'Νίκος\\'])('reads %s as plain text', async (search) => {
  await createVerificationCase(server, { displayName: 'Νίκος Παππάς' });

  expect(await searchVerifications(search)).toEqual([]);
});

// PostgreSQL's exact scan count is per transaction, so this test calls the query directly.
it('finds a name through the index', async () => {
  await createApplicants(2000);

  const scanCount = await server.database.transaction().execute(async (transaction) => {
    const filter = { status: 'pending', search: 'Καραλή' } as const;
    await listVerifications(transaction, filter, { direction: 'asc', limit: 21 });
    const { rows } = await sql<{ count: number }>`
      select pg_stat_get_xact_numscans('users_by_name_and_phone'::regclass)::integer as count
    `.execute(transaction);
    return rows[0]?.count;
  });

  expect(scanCount).toBeGreaterThan(0);
});
