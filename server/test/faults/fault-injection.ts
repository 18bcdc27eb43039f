import { setTimeout as sleep } from 'node:timers/promises';
import { createAccount, type AccountInput } from '../../dev/accounts.js';
import { pickCyclically } from '../../dev/pick-cyclically.js';
import { createDatabase } from '../../src/database/database.js';
import { systemClock } from '../../src/gateways/clock.js';
import { listViolations } from '../support/invariants.js';
import { createSeededRandom } from '../support/seeded-random.js';
import { startCluster, type Cluster } from './cluster.js';
import { RetryingUser } from './retrying-user.js';
import { completeNeed, type AcknowledgedIds } from './workload.js';

const CONCURRENT_NEED_COUNT = 3;
const QUEUE_TIMEOUT_MS = 120_000;

const faults = {
  sigkill: (cluster: Cluster, random: number) =>
    cluster.killAndRestartInstance(Math.floor(random * 2)),
  droppedConnections: (cluster: Cluster) => cluster.dropDatabaseConnections(),
  async paymentTimeout({ paymentGateway }: Cluster, random: number) {
    paymentGateway.behavior = random < 0.5 ? 'timeout' : 'charge_then_timeout';
    await sleep(700);
    paymentGateway.behavior = 'succeed';
  },
};

async function injectFaults(cluster: Cluster, faultCount: number, seed: number) {
  const getRandom = createSeededRandom(seed);
  const injectors = Object.values(faults);
  for (let index = 0; index < faultCount; index += 1) {
    await sleep(300 + getRandom() * 900);
    await pickCyclically(injectors, index)(cluster, getRandom());
  }
}

async function countRows({ pool }: Cluster, query: string): Promise<number> {
  return (await pool.query(`select count(*) from ${query}`)).rows[0].count;
}

async function waitForDueJobs(cluster: Cluster) {
  const dueJobs = 'graphile_worker.jobs where run_at <= now() or attempts > 0';
  const deadline = Date.now() + QUEUE_TIMEOUT_MS;
  while ((await countRows(cluster, dueJobs)) > 0 && Date.now() < deadline) await sleep(250);
  return countRows(cluster, dueJobs);
}

async function listFailures(cluster: Cluster, acknowledgedIds: AcknowledgedIds) {
  const failures: string[] = [];
  const addFailure = (count: number, description: string) => {
    if (count > 0) failures.push(`${count} ${description}`);
  };

  addFailure(await waitForDueJobs(cluster), 'due jobs have not run');
  for (const [table, ids] of Object.entries(acknowledgedIds)) {
    const { rows } = await cluster.pool.query(`select id from ${table}`);
    const storedIds = new Set(rows.map((row) => row.id));
    addFailure(ids.filter((id) => !storedIds.has(id)).length, `acknowledged ${table} are missing`);
    addFailure(storedIds.size - ids.length, `${table} were written twice`);
  }
  addFailure(await countRows(cluster, `needs where status <> 'paid'`), 'needs are not paid');
  addFailure(cluster.unexpectedExitCodes.length, 'instances crashed');
  addFailure(RetryingUser.internalErrorCount, 'requests were answered 500');
  return [...failures, ...(await listViolations(cluster.pool, cluster.paymentGateway.charges))];
}

/** Completes needs on two instances while faults occur, then checks what the database holds. */
export async function runFaultInjection({
  faultCount,
  seed,
}: {
  faultCount: number;
  seed: number;
}) {
  const cluster = await startCluster();
  const database = createDatabase(cluster.pool);
  const getRandom = createSeededRandom(seed + 1);
  const createUser = async (input: AccountInput) =>
    new RetryingUser(await createAccount({ database, clock: systemClock }, input), () =>
      pickCyclically(cluster.ports, Math.floor(getRandom() * 2)),
    );

  try {
    const acknowledgedIds: AcknowledgedIds = { needs: [], quotes: [], messages: [], reviews: [] };
    const providers = [await createUser({ provider: {} }), await createUser({ provider: {} })];
    let isInjecting = true;
    const runClient = async () => {
      const client = await createUser({});
      while (isInjecting) await completeNeed(client, providers, acknowledgedIds);
    };
    await Promise.all([
      injectFaults(cluster, faultCount, seed).finally(() => (isInjecting = false)),
      ...Array.from({ length: CONCURRENT_NEED_COUNT }, runClient),
    ]);

    return {
      faultCount,
      needCount: acknowledgedIds.needs.length,
      messageCount: acknowledgedIds.messages.length,
      retryCount: RetryingUser.retryCount,
      failures: await listFailures(cluster, acknowledgedIds),
    };
  } finally {
    await cluster.stop();
  }
}
