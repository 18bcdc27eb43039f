import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { createLogger } from '../logger.js';
import { runMain } from '../utils/process.js';

runMain(async () => {
  await migrateDatabase(readDatabaseUrl(process.env), createLogger('info'));
  console.log('The database is migrated.');
});
