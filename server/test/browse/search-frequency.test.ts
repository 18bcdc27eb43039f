import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createOpenNeed } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

async function copyNeed(needId: string, copyCount: number) {
  await sql`
    insert into needs
    select copy.* from needs, generate_series(1, ${copyCount}) as index,
      jsonb_populate_record(
        needs, jsonb_build_object('id', left(needs.id::text, 31) || lpad(index::text, 5, '0'))
      ) as copy
    where needs.id = ${needId}`.execute(server.database);
}

describe('a search that matches hundreds of needs', () => {
  it.each(['newest', 'nearest'])('lists only matching needs by %s', async (sort) => {
    const { needId } = await createOpenNeed(server, { need: { title: 'Αλλαγή κλειδαριάς' } });
    await copyNeed(needId, 600);
    const other = await createOpenNeed(server, { need: { title: 'Διαρροή στο μπάνιο' } });
    await copyNeed(other.needId, 600);
    const provider = await createVerifiedProvider(server);

    const { body } = await provider.get('/needs').query({ sort, search: 'κλειδαρ' });

    expect(body.items.map((item: { title: string }) => item.title)).toEqual(
      Array(20).fill('Αλλαγή κλειδαριάς'),
    );
  });
});
