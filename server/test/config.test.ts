import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { devEnvironment } from '../dev/config.js';
import { readConfig } from '../src/config.js';
import { withClient } from '../src/database/client.js';
import { getProductionListenerFactory } from '../src/http/listener.js';

describe('configuration', () => {
  it.each([
    'DATABASE_URL',
    'UPLOAD_DIRECTORY',
    'GOOGLE_CLIENT_IDS',
    'GOOGLE_WEB_CLIENT_ID',
    'SUBJECT_HASH_KEY',
    'OPERATOR_NAME',
    'OPERATOR_EMAIL',
  ])('names %s when it is missing', (name) => {
    expect(() => readConfig({ ...devEnvironment, [name]: undefined })).toThrow(name);
  });

  it('rejects an empty list of client ids', () => {
    expect(() => readConfig({ ...devEnvironment, GOOGLE_CLIENT_IDS: ' , ' })).toThrow(
      'GOOGLE_CLIENT_IDS lists no client id',
    );
  });

  it('reads client ids separated by commas and spaces', () => {
    const config = readConfig({ ...devEnvironment, GOOGLE_CLIENT_IDS: 'ios-id, android-id' });

    expect(config.googleClientIds).toEqual(['ios-id', 'android-id']);
  });

  it('requires a certificate or a proxy in production', () => {
    expect(() => getProductionListenerFactory(readConfig(devEnvironment))).toThrow('TLS_CERT_FILE');
  });

  it('names the address and the variable when PostgreSQL is unreachable', async () => {
    const closingServer = createServer((socket) => socket.end());
    await once(closingServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void closingServer.close());
    const address = `127.0.0.1:${(closingServer.address() as AddressInfo).port}`;

    const connection = withClient(`postgres://user:secret@${address}/timio`, async () => {});

    await expect(connection).rejects.toThrow(new RegExp(`at ${address} .* Set DATABASE_URL`));
  });
});
