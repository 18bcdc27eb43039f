import { describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createApiClient } from '../support/api-client.js';
import { createOpenNeed, createQuotedNeed } from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';
import { startDatabaseProxy } from './database-proxy.js';

const server = useTestServer();
const pollOptions = { timeout: 40_000 };

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(server.dependencies.config.databaseUrl);
  const instance = await server.startInstance({
    environment: { DATABASE_URL: proxy.url },
    logger: createLogger('silent'),
    runsJobs: true,
  });
  onTestFinished(async () => {
    await instance.stop();
    proxy.stop();
  });
  const getHealthStatus = async () => (await createApiClient(instance.port).get('/health')).status;
  await expect.poll(getHealthStatus).toBe(200);

  async function interruptDatabase() {
    proxy.stop();
    await expect.poll(getHealthStatus, pollOptions).toBe(503);
    await proxy.restart();
  }
  return { proxy, port: instance.port, getHealthStatus, interruptDatabase };
}

describe('while PostgreSQL is down', () => {
  it('answers 503', async () => {
    const { proxy, port } = await startProxiedInstance();
    const user = await createUser(server);
    proxy.stop();

    const response = await createApiClient(port, user.token).get('/me');

    expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
  });
});

describe('after PostgreSQL returns', () => {
  it('answers requests again', async () => {
    const { getHealthStatus, interruptDatabase } = await startProxiedInstance();

    await interruptDatabase();

    await expect.poll(getHealthStatus, pollOptions).toBe(200);
  });

  it("receives another instance's events again", async () => {
    const { port, interruptDatabase } = await startProxiedInstance();
    // An event that arrived during the outage would also cause a resync, before LISTEN is restored.
    const provider = await createVerifiedProvider(server);
    const socket = await connectSocket(port, provider.token);
    await interruptDatabase();
    await socket.waitForFrame('resync');

    const { needId } = await createQuotedNeed(server, { provider });

    expect(await socket.waitForFrame('need.changed')).toEqual({ needId });
  });

  it('runs jobs again', async () => {
    const { interruptDatabase } = await startProxiedInstance();
    const provider = await createVerifiedProvider(server);
    await interruptDatabase();

    await createOpenNeed(server);

    await expect
      .poll(() => listNotificationKinds(server, provider), pollOptions)
      .toEqual(['new_need']);
  });
});
