import { resolve } from 'node:path';
import { z } from 'zod';

const requiredText = z.string('is required').trim().min(1, 'is required');
const listSchema = z
  .string('is required')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));
const positiveInteger = z.coerce.number().int().positive();

const databaseEnvironmentSchema = z.object({ DATABASE_URL: requiredText });

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: positiveInteger.min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  UPLOAD_DIRECTORY: requiredText,
  GOOGLE_CLIENT_IDS: listSchema.refine((ids) => ids.length > 0, 'lists no client id'),
  GOOGLE_WEB_CLIENT_ID: requiredText,
  SUBJECT_HASH_KEY: requiredText.min(32, 'has fewer than 32 characters'),
  OPERATOR_NAME: requiredText,
  OPERATOR_EMAIL: z.email('is not an email address'),
  REQUESTS_PER_MINUTE: positiveInteger.default(600),
  JOB_TIMEOUT_SECONDS: positiveInteger.default(120),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TLS_CERT_FILE: requiredText.optional(),
  TLS_KEY_FILE: requiredText.optional(),
  TRUSTED_PROXIES: listSchema.default([]),
});

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  uploadDirectory: string;
  /** The client ids of the phone apps. */
  googleClientIds: string[];
  /** The client id of the back office. */
  googleWebClientId: string;
  subjectHashKey: string;
  operator: { name: string; email: string };
  requestsPerMinute: number;
  /** A job that has been locked for this long counts as abandoned and runs again. */
  jobTimeoutSeconds: number;
  logLevel: string;
  tlsCertFile?: string;
  tlsKeyFile?: string;
  trustedProxies: string[];
}

function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration: ${causes.join('; ')}.`);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    uploadDirectory: resolve(variables.UPLOAD_DIRECTORY),
    googleClientIds: variables.GOOGLE_CLIENT_IDS,
    googleWebClientId: variables.GOOGLE_WEB_CLIENT_ID,
    subjectHashKey: variables.SUBJECT_HASH_KEY,
    operator: { name: variables.OPERATOR_NAME, email: variables.OPERATOR_EMAIL },
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    jobTimeoutSeconds: variables.JOB_TIMEOUT_SECONDS,
    logLevel: variables.LOG_LEVEL,
    tlsCertFile: variables.TLS_CERT_FILE,
    tlsKeyFile: variables.TLS_KEY_FILE,
    trustedProxies: variables.TRUSTED_PROXIES,
  };
}
