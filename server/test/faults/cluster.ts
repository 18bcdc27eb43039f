import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import express from 'express';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databases.js';
import { createPool } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';
import { FakePaymentGateway } from '../support/fake-payment-gateway.js';

const INSTANCE_APPLICATION_NAME = 'timio_instance';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

async function serveGateway(gateway: FakePaymentGateway) {
  const app = express().post('/:method', express.json(), async (request, response) => {
    try {
      const method = Reflect.get(gateway, request.params.method);
      response.json({ result: await method.apply(gateway, request.body) });
    } catch {
      response.sendStatus(504);
    }
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Two server processes on one temporary database, with the faults that can be done to them. */
export async function startCluster() {
  const logger = createLogger('error');
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, 2, logger);
  const paymentGateway = new FakePaymentGateway();
  const gatewayServer = await serveGateway(paymentGateway);

  const processes: ChildProcess[] = [];
  const ports: number[] = [];
  const unexpectedExitCodes: number[] = [];

  async function startInstance(index: number) {
    const instance = fork(new URL('instance-main.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        PGAPPNAME: INSTANCE_APPLICATION_NAME,
        GATEWAY_URL: `http://127.0.0.1:${(gatewayServer.address() as AddressInfo).port}`,
        UPLOAD_DIRECTORY: tmpdir(),
        PORT: '0',
        REQUESTS_PER_MINUTE: '100000',
        JOB_TIMEOUT_SECONDS: '5',
        LOG_LEVEL: 'silent',
      },
    });
    processes[index] = instance;
    ports[index] = await new Promise((resolve, reject) => {
      instance.once('message', resolve);
      instance.once('exit', (code) => {
        if (code !== null) unexpectedExitCodes.push(code);
        reject(new Error(`instance ${index} exited with code ${code}`));
      });
    });
  }

  async function killInstance(index: number) {
    const instance = processes[index];
    if (instance?.kill('SIGKILL')) await once(instance, 'exit');
  }

  await Promise.all([startInstance(0), startInstance(1)]);
  return {
    pool,
    ports,
    paymentGateway,
    unexpectedExitCodes,
    async killAndRestartInstance(index: number) {
      await killInstance(index);
      await startInstance(index);
    },
    async dropDatabaseConnections() {
      await pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name in ($1, 'timio_events')`,
        [INSTANCE_APPLICATION_NAME],
      );
    },
    async stop() {
      await Promise.all([killInstance(0), killInstance(1)]);
      gatewayServer.close().closeAllConnections();
      await pool.end();
      await dropDatabase(databaseUrl);
    },
  };
}
