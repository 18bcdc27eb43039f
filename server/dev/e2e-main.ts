import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { defineRoute, type Route } from '../src/http/route.js';
import { userSchema } from '../src/modules/users/schemas.js';
import type { RunningServer } from '../src/server.js';
import { runMain, waitForStopSignal } from '../src/utils/process.js';
import { accountInputSchema, createAccount } from './accounts.js';
import { readDevConfig } from './config.js';
import { createTemporaryDatabaseUrl, dropDatabase } from './databases.js';
import { startDevServer } from './dev-server.js';
import { runDueJobs } from './due-jobs.js';
import { resetServer } from './reset.js';
import { devContract } from './routes.js';
import { seedDatabase } from './seed/seed.js';
import { createStandIns, type StandIns } from './stand-ins.js';

function createControlRoutes(standIns: StandIns, getServer: () => RunningServer): Route[] {
  return [
    defineRoute({ ...devContract, method: 'post', path: '/dev/reset' }, () =>
      resetServer(getServer().pool, standIns),
    ),
    defineRoute({ ...devContract, method: 'post', path: '/dev/seed' }, () =>
      seedDatabase(getServer(), standIns.clock),
    ),
    defineRoute(
      {
        ...devContract,
        method: 'post',
        path: '/dev/accounts',
        body: accountInputSchema,
        response: z.object({ authSubject: z.string(), token: z.string(), user: userSchema }),
      },
      (dependencies, { body }) => createAccount(dependencies, body),
    ),
    defineRoute(
      { ...devContract, method: 'post', path: '/dev/clock', body: z.object({ hours: z.number() }) },
      (_dependencies, { body }) => standIns.clock.advanceTime(body),
    ),
    defineRoute(
      { ...devContract, method: 'post', path: '/dev/due-jobs', response: z.array(z.string()) },
      () => runDueJobs(getServer()),
    ),
  ];
}

// The entry that each Playwright worker forks: an empty temporary database, and routes to control it.
runMain(async () => {
  const config = readDevConfig({
    DATABASE_URL: createTemporaryDatabaseUrl(),
    PORT: '0',
    REQUESTS_PER_MINUTE: '100000',
    UPLOAD_DIRECTORY: await mkdtemp(join(tmpdir(), 'timio-uploads-')),
  });
  const standIns = await createStandIns();
  const routes = createControlRoutes(standIns, () => server);
  const server: RunningServer = await startDevServer(config, standIns, { runsJobs: false, routes });
  process.send?.(server.port);

  await Promise.race([waitForStopSignal(), once(process, 'disconnect')]);
  await server.stop();
  await dropDatabase(config.databaseUrl);
  await rm(config.uploadDirectory, { recursive: true });
});
