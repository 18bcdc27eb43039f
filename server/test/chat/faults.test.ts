import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { createThread, listStoredBodies } from '../support/chat-factories.js';
import { createSeededRandom } from '../support/seeded-random.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, type TestSocket } from '../support/test-socket.js';

const server = useTestServer();

async function waitForAck(socket: TestSocket, clientMsgId: string) {
  const isAcknowledged = () =>
    socket.listPayloads('message.ack').some((ack) => ack.clientMsgId === clientMsgId);
  while (!isAcknowledged()) await once(socket.socket, 'message');
}

it('delivers 1,000 messages once and in order while connections and acks are dropped', async () => {
  const secondInstance = await server.startInstance();
  onTestFinished(() => secondInstance.stop());
  const { client, provider, thread } = await createThread(server);
  const recipient = await connectSocket(server.port, provider.token);
  const getRandom = createSeededRandom(20_270_110);
  const connectSender = () =>
    connectSocket(getRandom() < 0.5 ? server.port : secondInstance.port, client.token);
  const bodies = Array.from({ length: 1000 }, (_, index) => `${index}`);

  let sender = await connectSender();
  for (const body of bodies) {
    const message = { clientMsgId: body, body };
    while (getRandom() < 0.15) {
      sender.sendMessage(thread, message);
      // Either the ack is lost, or the connection drops with the message still on its way.
      if (getRandom() < 0.5) await waitForAck(sender, body);
      sender.socket.terminate();
      sender = await connectSender();
    }
    sender.sendMessage(thread, message);
    await waitForAck(sender, body);
  }

  // Two instances publish independently, so a receiver orders by sequence.
  const received = await recipient.waitForFrames('message.new', bodies.length);
  received.sort((first, second) => Number(first.sequence) - Number(second.sequence));
  expect(received.map((message) => message.body)).toEqual(bodies);
  expect(await listStoredBodies(server)).toEqual(bodies);
}, 120_000);
