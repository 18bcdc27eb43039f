import type { Config } from '../src/config.js';
import { runMain, waitForStopSignal } from '../src/utils/process.js';
import { readDevConfig } from './config.js';
import { startDevServer } from './dev-server.js';
import { seedDatabase } from './seed/seed.js';
import { createStandIns, type StandIns } from './stand-ins.js';

// Seeding moves the clock, so it uses an instance of its own that no client can find.
async function seedEmptyDatabase(config: Config, standIns: StandIns): Promise<void> {
  const server = await startDevServer({ ...config, port: 0 }, standIns, { runsJobs: false });
  const { database } = server.dependencies;
  if (!(await database.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    console.log('Seeding the database…');
    await seedDatabase(server, standIns.clock);
  }
  await server.stop();
}

runMain(async () => {
  const config = readDevConfig(process.env);
  const standIns = await createStandIns();
  await seedEmptyDatabase(config, standIns);

  const server = await startDevServer(config, standIns, { runsJobs: true });
  console.log(`The API is on http://localhost:${server.port}`);

  await waitForStopSignal();
  await server.stop();
});
