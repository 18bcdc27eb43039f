import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import type pg from 'pg';
import type { Logger } from 'pino';
import { type AppExtensions, createApp } from './app.js';
import type { Config } from './config.js';
import { createDatabase, createPool } from './database/database.js';
import type { Dependencies, Gateways } from './dependencies.js';
import { createEventBus } from './events/event-bus.js';
import { drainHttpServer } from './http/drain.js';
import type { ListenerFactory } from './http/listener.js';
import { createServerOptions } from './http/server-options.js';
import { startWorker } from './jobs/worker.js';
import { startSocketServer, type SocketTokenReader } from './modules/realtime/socket-server.js';

export interface ServerOptions extends AppExtensions {
  config: Config;
  logger: Logger;
  gateways: Gateways;
  createListener: ListenerFactory;
  readSocketToken: SocketTokenReader;
  /** False leaves queued jobs to the caller. */
  runsJobs: boolean;
}

export interface RunningServer {
  dependencies: Dependencies;
  pool: pg.Pool;
  port: number;
  /** Drains requests, sockets and jobs, then closes the database connections. */
  stop(): Promise<void>;
}

/** The composition root. It expects a migrated database. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger } = options;
  await mkdir(config.uploadDirectory, { recursive: true });

  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  const dependencies: Dependencies = {
    ...options.gateways,
    config,
    logger,
    database: createDatabase(pool),
    eventBus: createEventBus(pool, logger),
  };

  const app = createApp(dependencies, options);
  const httpServer = options.createListener(createServerOptions(app)).on('request', app);
  const worker = options.runsJobs ? startWorker(dependencies, pool) : undefined;
  const socketServer = startSocketServer(dependencies, httpServer, options.readSocketToken);
  await once(httpServer.listen(config.port), 'listening');

  return {
    dependencies,
    pool,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([drainHttpServer(httpServer), socketServer.stop(), worker?.stop()]);
      await dependencies.eventBus.stop();
      await pool.end();
    },
  };
}
