import { fileURLToPath } from 'node:url';
import { type Config, readConfig } from '../src/config.js';
import { devDatabaseUrl } from './databases.js';
import { LOCAL_CLIENT_ID } from './local-id-tokens.js';

export const devEnvironment: NodeJS.ProcessEnv = {
  DATABASE_URL: devDatabaseUrl,
  UPLOAD_DIRECTORY: fileURLToPath(new URL('../uploads', import.meta.url)),
  GOOGLE_CLIENT_IDS: LOCAL_CLIENT_ID,
  GOOGLE_WEB_CLIENT_ID: LOCAL_CLIENT_ID,
  SUBJECT_HASH_KEY: 'a-development-key-that-protects-nothing',
  OPERATOR_NAME: 'Timio Ι.Κ.Ε.',
  OPERATOR_EMAIL: 'support@timio.example',
  LOG_LEVEL: 'warn',
};

export function readDevConfig(overrides: NodeJS.ProcessEnv): Config {
  return readConfig({ ...devEnvironment, ...overrides });
}
