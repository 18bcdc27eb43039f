import { readFile } from 'node:fs/promises';
import { runner as runMigrations } from 'node-pg-migrate';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databases.js';
import { withClient } from '../../src/database/client.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/database/migrate.js';
import { createApiClient } from '../support/api-client.js';
import { countLockWaits } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';

const FIRST_RELEASE_MIGRATION_COUNT = 8;
const server = useTestServer();

async function createReleasedDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: FIRST_RELEASE_MIGRATION_COUNT,
    migrationsTable: 'migrations',
    log: () => undefined,
  });
  const insertSql = await readFile(new URL('released-data.sql', import.meta.url), 'utf8');
  await withClient(databaseUrl, (client) => client.query(insertSql));
  return databaseUrl;
}

function readRowsByTable(databaseUrl: string) {
  return withClient(databaseUrl, async (client) => {
    const { rows: tables } = await client.query(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'",
    );
    const rowsByTable: Record<string, object[]> = {};
    for (const { tablename } of tables) {
      rowsByTable[tablename] = (await client.query(`select * from ${tablename} order by 1`)).rows;
    }
    return rowsByTable;
  });
}

describe('a database of the first release', () => {
  it('keeps every stored value when it is migrated', async () => {
    const databaseUrl = await createReleasedDatabase();
    const expectedRows = await readRowsByTable(databaseUrl);

    await migrateDatabase(databaseUrl, server.dependencies.logger);

    expect(await readRowsByTable(databaseUrl)).toMatchObject(expectedRows);
  });

  it('migrates while another instance writes to a need and a user', async () => {
    const databaseUrl = await createReleasedDatabase();

    const results = await withClient(databaseUrl, async (writer) => {
      await writer.query('begin; select from needs for update');
      const migration = migrateDatabase(databaseUrl, server.dependencies.logger);
      await withClient(databaseUrl, (observer) =>
        vi.waitUntil(() => countLockWaits(observer), { timeout: 10_000 }),
      );
      return Promise.allSettled([
        migration,
        writer.query(
          "update needs set budget_cents = 40000; update users set locale = 'en'; commit",
        ),
      ]);
    });

    expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });

  it('serves its needs to a provider who signed in before', async () => {
    const databaseUrl = await createReleasedDatabase();
    await migrateDatabase(databaseUrl, server.dependencies.logger);
    const instance = await server.startInstance({ environment: { DATABASE_URL: databaseUrl } });
    onTestFinished(() => instance.stop());

    const { body } = await createApiClient(instance.port, 'released-token').get(
      '/needs?search=boil',
    );

    expect(body.items).toMatchObject([{ title: 'Service boiler', standing: { rank: 1 } }]);
  });
});
