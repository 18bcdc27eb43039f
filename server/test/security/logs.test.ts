import { beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createAwardedNeed, needInput } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

let output = '';
const logger = createLogger('debug', { write: (line) => (output += line) });
const server = useTestServer({ logger });

beforeEach(() => {
  output = '';
});

describe('the log', () => {
  it('has a structured line for each request', async () => {
    await server.anonymous.get('/config');

    await expect.poll(() => output).toContain('"method":"GET","path":"/config"');
  });

  it('holds no token', async () => {
    const idToken = await server.signIdToken('subject');
    const { body } = await server.anonymous.post('/auth/google', { idToken });
    await server.anonymous.get('/me').auth(body.token, { type: 'bearer' }).expect(200);
    await connectSocket(server.port, body.token);

    expect([idToken, body.token].filter((token) => output.includes(token))).toEqual([]);
  });

  it('holds no phone number', async () => {
    const user = await createUser(server);
    await user.patch('/me', { phone: '6944556677' }).expect(200);
    await user.patch('/me', { phone: '+44 6944556677' }).expect(400);

    expect(output).not.toContain('6944556677');
  });

  it('holds no address', async () => {
    const { client } = await createAwardedNeed(server);
    await client.post('/geo/resolve', { query: needInput.addressText }).expect(200);

    expect(output).not.toContain('Δαιδάλου');
  });

  it('holds no device location', async () => {
    const provider = await createVerifiedProvider(server);
    await provider.get('/needs?lat=35.12345&lng=25.12345').expect(200);

    expect(output).not.toContain('35.12345');
  });

  it('holds no message text', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    const socket = await connectSocket(server.port, client.token);
    socket.sendMessage(
      { needId, providerId: provider.id },
      { body: 'Το κλειδί είναι στη γλάστρα' },
    );
    await socket.waitForFrame('message.ack');

    expect(output).not.toContain('γλάστρα');
  });

  it('omits the row values of a database error', async () => {
    const error = await server.pool
      .query('insert into users (phone) values ($1)', ['+306944556677'])
      .catch((rejection) => rejection);

    logger.error({ err: error }, 'request failed');

    expect(output).not.toContain('6944556677');
  });
});
