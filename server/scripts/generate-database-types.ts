import { execFileSync } from 'node:child_process';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../dev/databases.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createLogger } from '../src/logger.js';

const databaseUrl = createTemporaryDatabaseUrl();
await createDatabaseIfMissing(databaseUrl);
try {
  await migrateDatabase(databaseUrl, createLogger('warn'));
  execFileSync('kysely-codegen', {
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
} finally {
  await dropDatabase(databaseUrl);
}
