import { createServer, type IncomingMessage } from 'node:http';
import cors from 'cors';
import pretty from 'pino-pretty';
import type { Config } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { readBearerToken } from '../src/http/access.js';
import type { Route } from '../src/http/route.js';
import { createLogger } from '../src/logger.js';
import { type RunningServer, startServer } from '../src/server.js';
import { createDevPageRouter } from './backoffice-page.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDevRoutes } from './routes.js';
import type { StandIns } from './stand-ins.js';

// A browser cannot set a header on the handshake, so the preview offers ['bearer', token].
function readSocketToken({ headers }: IncomingMessage): string | undefined {
  const subprotocolToken = headers['sec-websocket-protocol']?.split(/,\s*/)[1];
  return readBearerToken(headers.authorization) ?? subprotocolToken;
}

export async function startDevServer(
  config: Config,
  standIns: StandIns,
  { runsJobs, routes = [] }: { runsJobs: boolean; routes?: Route[] },
): Promise<RunningServer> {
  const logger = createLogger(config.logLevel, pretty({ sync: true }));
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl, logger);
  return startServer({
    config,
    logger,
    gateways: standIns,
    createListener: createServer,
    middleware: [cors({ maxAge: 600 }), createDevPageRouter()],
    routes: [...createDevRoutes(standIns), ...routes],
    readSocketToken,
    runsJobs,
  });
}
