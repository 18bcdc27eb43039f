import type { Duration } from 'date-fns';
import type { TestServer } from './test-server.js';

export async function runJobsAfter(server: TestServer, duration: Duration) {
  server.clock.advanceTime(duration);
  await server.runDueJobs();
}
