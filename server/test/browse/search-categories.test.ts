import { describe, expect, it } from 'vitest';
import { allCategories } from '../../src/database/categories.js';
import { createOpenNeed } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

describe.each(allCategories)('a search in the category %s', (category) => {
  it('finds a need', async () => {
    const { needId } = await createOpenNeed(server, { need: { category, title: 'Κάτι σπάνιο' } });
    const provider = await createVerifiedProvider(server, { categories: [...allCategories] });

    const { body } = await provider.get('/needs').query({ search: 'σπανιο' });

    expect(body.items).toMatchObject([{ id: needId }]);
  });

  it('has a title index', async () => {
    const { rowCount } = await server.pool.query('select from pg_indexes where indexname = $1', [
      `needs_open_${category}_by_title`,
    ]);

    expect(rowCount).toBe(1);
  });
});
