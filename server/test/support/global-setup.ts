import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, createLogger('warn'));
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
