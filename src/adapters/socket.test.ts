import { createNativeSocket } from './socket';

it('sends the token as a bearer header on the handshake', () => {
  const webSocket = jest.fn();
  Object.assign(globalThis, { WebSocket: webSocket });

  createNativeSocket('wss://api.timio.test/ws', 'secret');

  expect(webSocket).toHaveBeenCalledWith('wss://api.timio.test/ws', undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});
