import { fileURLToPath } from 'node:url';
import { readConfig } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { systemClock } from './gateways/clock.js';
import { googleKeySet } from './gateways/google-keys.js';
import { readBearerToken } from './http/access.js';
import { getProductionListenerFactory } from './http/listener.js';
import { createHttpsGuard, createHttpsMiddleware } from './http/require-https.js';
import { createLogger } from './logger.js';
import { createPageRouter } from './modules/backoffice/page.js';
import { startServer } from './server.js';
import { runMain, waitForStopSignal } from './utils/process.js';

const backofficeDirectory = fileURLToPath(new URL('backoffice', import.meta.url));

runMain(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const createListener = getProductionListenerFactory(config);
  const requireHttps = createHttpsGuard(config.trustedProxies);
  await migrateDatabase(config.databaseUrl, logger);

  const server = await startServer({
    config,
    logger,
    createListener,
    // No payment, push or billing vendor is connected, so those capabilities are off.
    gateways: { clock: systemClock, googleKeySet },
    middleware: [createHttpsMiddleware(requireHttps), createPageRouter(backofficeDirectory)],
    readSocketToken: (request) => {
      requireHttps(request);
      return readBearerToken(request.headers.authorization);
    },
    runsJobs: true,
  });
  logger.info({ port: server.port }, 'server started');

  await waitForStopSignal();
  await server.stop();
  logger.info('server stopped');
});
