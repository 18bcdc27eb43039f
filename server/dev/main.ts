import { runMain, waitForStopSignal } from '../src/utils/process.js';
import { readDevConfig } from './config.js';
import { startDevServer } from './dev-server.js';
import { createStandIns } from './stand-ins.js';

runMain(async () => {
  const config = readDevConfig(process.env);
  const server = await startDevServer(config, await createStandIns(), { runsJobs: true });
  console.log(`The API is on http://localhost:${server.port}`);

  await waitForStopSignal();
  await server.stop();
});
