import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';
import { createAccount } from '../../dev/accounts.js';
import { createDatabase, createPool } from '../../src/database/database.js';
import { systemClock } from '../../src/gateways/clock.js';
import { createLogger } from '../../src/logger.js';
import {
  createRelease,
  type ProductionServer,
  type Release,
  runReleaseScript,
  startProductionServer,
} from './release.js';

const BUILD_TIMEOUT_MS = 600_000;
const tlsEnvironment = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };

let release: Release;
let tlsServer: ProductionServer;
let proxiedServer: ProductionServer;
let token: string;

beforeAll(async () => {
  release = await createRelease();
  // Both start on the empty database at once, so this also shows that they migrate it once.
  [tlsServer, proxiedServer] = await Promise.all([
    startProductionServer(release, tlsEnvironment),
    startProductionServer(release, { TRUSTED_PROXIES: 'loopback' }),
  ]);
  const pool = createPool(release.databaseUrl, 1, createLogger('error'));
  ({ token } = await createAccount({ database: createDatabase(pool), clock: systemClock }, {}));
  await pool.end();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all([tlsServer.stop(), proxiedServer.stop()]);
  await release.remove();
});

function createTlsClient() {
  return supertest
    .agent(`https://localhost:${tlsServer.port}`)
    .ca(release.certificate)
    .auth(token, { type: 'bearer' });
}

function createPlainClient(server: ProductionServer) {
  return supertest(`http://localhost:${server.port}`);
}

async function openSocket(url: string, options: ClientOptions = {}) {
  const headers = { Authorization: `Bearer ${token}`, ...options.headers };
  const socket = new WebSocket(url, { ca: release.certificate, ...options, headers });
  await once(socket, 'open');
  onTestFinished(() => socket.close());
  return socket;
}

describe('the release', () => {
  it('serves the API', async () => {
    const response = await createTlsClient().post('/geo/resolve').send({ query: 'Πάτρα' });

    expect(response.body).toMatchObject({ regionName: 'Πάτρα' });
  });

  it('serves the back office', async () => {
    const response = await createTlsClient().get('/backoffice/');

    expect(response).toMatchObject({ status: 200, type: 'text/html' });
  });

  it.each([
    ['get', '/dev/accounts'],
    ['post', '/dev/accounts'],
    ['post', '/dev/id-token'],
    ['put', '/dev/payment-gateway'],
    ['get', '/dev/charges'],
    ['get', '/dev/pushes'],
    ['post', '/dev/clock'],
    ['post', '/dev/reset'],
    ['post', '/dev/seed'],
  ] as const)('does not answer %s %s', async (method, path) => {
    expect((await createTlsClient()[method](path)).status).toBe(404);
  });

  it('allows no other origin', async () => {
    const response = await createTlsClient().get('/me').set('Origin', 'https://other.example');

    expect(response.headers['access-control-allow-origin']).toBeUndefined();
  });

  it('reports payments and boosts as off', async () => {
    const response = await createTlsClient().get('/config');

    expect(response.body.capabilities).toEqual({ payments: false, boost: false });
  });

  it("stops with the variable's name when configuration is missing", async () => {
    const start = runReleaseScript(release, 'start', { OPERATOR_NAME: undefined });

    await expect(start).rejects.toThrow('OPERATOR_NAME is required');
  });

  it('migrates by command', async () => {
    expect((await runReleaseScript(release, 'migrate')).stdout).toContain('is migrated');
  });

  it('closes its sockets and exits cleanly on SIGTERM', async () => {
    const server = await startProductionServer(release, tlsEnvironment);
    const socket = await openSocket(`wss://localhost:${server.port}/ws`);

    const [[closeCode], exitCode] = await Promise.all([once(socket, 'close'), server.stop()]);

    expect({ closeCode, exitCode }).toEqual({ closeCode: 1001, exitCode: 0 });
  });
});

describe('with a certificate', () => {
  it('sends HSTS', async () => {
    const response = await createTlsClient().get('/me');

    expect(response.headers['strict-transport-security']).toContain('max-age=31536000');
  });

  it('serves WSS', async () => {
    const socket = await openSocket(`wss://localhost:${tlsServer.port}/ws`);

    expect(socket.readyState).toBe(WebSocket.OPEN);
  });

  it('does not answer plain HTTP', async () => {
    await expect(createPlainClient(tlsServer).get('/config')).rejects.toThrow();
  });

  it('does not read a token from the subprotocol', async () => {
    const socket = new WebSocket(`wss://localhost:${tlsServer.port}/ws`, ['bearer', token], {
      ca: release.certificate,
    });

    await expect(once(socket, 'open')).rejects.toThrow('401');
  });
});

describe('behind a proxy', () => {
  const forwardedHttps = { 'X-Forwarded-Proto': 'https' };

  it('serves a request that the proxy received over HTTPS', async () => {
    const response = await createPlainClient(proxiedServer).get('/config').set(forwardedHttps);

    expect(response.status).toBe(200);
  });

  it('serves a socket that the proxy received over WSS', async () => {
    const url = `ws://localhost:${proxiedServer.port}/ws`;

    expect((await openSocket(url, { headers: forwardedHttps })).readyState).toBe(WebSocket.OPEN);
  });

  it('refuses plain HTTP', async () => {
    const response = await createPlainClient(proxiedServer).get('/config');

    expect(response.body).toMatchObject({ status: 403, code: 'https_required' });
  });

  it('refuses a plain socket', async () => {
    await expect(openSocket(`ws://localhost:${proxiedServer.port}/ws`)).rejects.toThrow('403');
  });

  it("answers the load balancer's health check over plain HTTP", async () => {
    expect((await createPlainClient(proxiedServer).get('/health')).status).toBe(200);
  });

  it('ignores X-Forwarded-Proto from an address that is not the proxy', async () => {
    const server = await startProductionServer(release, { TRUSTED_PROXIES: '127.0.0.2' });
    onTestFinished(async () => void (await server.stop()));

    const response = await createPlainClient(server).get('/config').set(forwardedHttps);

    expect(response.status).toBe(403);
  });
});
