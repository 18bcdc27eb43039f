import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { prepareQuery } from '../../src/database/prepared-query.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const subtractNumbers = prepareQuery<{ first: number; second: number }, { difference: number }>(
  (database, { first, second }) =>
    database.selectNoFrom(sql<number>`${first}::int - ${second}::int`.as('difference')),
);

describe('a prepared query', () => {
  it('takes the values of each call by name', async () => {
    await subtractNumbers(server.database, { first: 1, second: 1 });

    const rows = await subtractNumbers(server.database, { second: 2, first: 7 });

    expect(rows).toEqual([{ difference: 5 }]);
  });

  it('stays prepared on its connection', async () => {
    const { rows } = await server.database.connection().execute(async (connection) => {
      await subtractNumbers(connection, { first: 1, second: 1 });
      return sql`select name from pg_prepared_statements where statement like '%"difference"'`.execute(
        connection,
      );
    });

    expect(rows).toHaveLength(1);
  });
});
