import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, inject } from 'vitest';
import { readDevConfig } from '../../dev/config.js';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databases.js';
import { runDueJobs } from '../../dev/due-jobs.js';
import { resetServer } from '../../dev/reset.js';
import { createStandIns, type StandIns } from '../../dev/stand-ins.js';
import type { Database } from '../../src/database/database.js';
import { readBearerToken } from '../../src/http/access.js';
import { createLogger } from '../../src/logger.js';
import { type RunningServer, type ServerOptions, startServer } from '../../src/server.js';
import { type ApiClient, createApiClient } from './api-client.js';

export interface TestServer extends RunningServer, StandIns {
  database: Database;
  anonymous: ApiClient;
  /** Runs the jobs that are due by `clock`, and fails the test if one of them fails. */
  runDueJobs(): Promise<void>;
  /** Starts a further instance on the same database and stand-ins. The caller stops it. */
  startInstance(options?: InstanceOptions): Promise<RunningServer>;
}

interface InstanceOptions extends Partial<Omit<ServerOptions, 'gateways'>> {
  environment?: NodeJS.ProcessEnv;
  gateways?: Partial<ServerOptions['gateways']>;
}

/** Gives a test file a server on a database of its own, which is emptied before each test. */
export function useTestServer(fileOptions: InstanceOptions = {}): TestServer {
  const server = {} as TestServer;
  const databaseUrl = createTemporaryDatabaseUrl();

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseUrl'));
    const standIns = await createStandIns();
    const environment = {
      DATABASE_URL: databaseUrl,
      PORT: '0',
      REQUESTS_PER_MINUTE: '100000',
      UPLOAD_DIRECTORY: await mkdtemp(join(tmpdir(), 'timio-uploads-')),
    };
    const startInstance = (options: InstanceOptions = {}) =>
      startServer({
        config: readDevConfig({ ...environment, ...options.environment }),
        logger: createLogger('error'),
        createListener: createServer,
        readSocketToken: (request) => readBearerToken(request.headers.authorization),
        runsJobs: false,
        ...options,
        gateways: { ...standIns, ...options.gateways },
      });

    const instance = await startInstance(fileOptions);
    Object.assign(server, standIns, instance, {
      database: instance.dependencies.database,
      anonymous: createApiClient(instance.port),
      runDueJobs: async () => expect(await runDueJobs(instance)).toEqual([]),
      startInstance,
    });
  });

  beforeEach(() => resetServer(server.pool, server));

  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(server.dependencies.config.uploadDirectory, { recursive: true });
  });

  return server;
}
