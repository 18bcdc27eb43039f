import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createImage, sendUpload } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser } from '../support/user-factories.js';
import {
  corruptImage,
  malformedCursor,
  malformedText,
  malformedValue,
  replaceOneField,
} from './malformed-values.js';
import { getOperationCase } from './operation-cases.js';
import {
  createAgentHeaders,
  createUserHeaders,
  operations,
  sendRequest,
  type Operation,
  type ValidRequest,
} from './operation.js';
import { createQuotedScenario } from './scenarios.js';

const server = useTestServer();
const settings = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 40),
};

function createMalformedRequests(
  { method, queryNames }: Operation,
  { params, query = {}, body }: ValidRequest,
) {
  const rawBody = fc.oneof(
    malformedText,
    malformedValue.map((value) => JSON.stringify(value)),
  );
  const pathSegment = fc.oneof(malformedText.map(encodeURIComponent), fc.constant('%E0%A4%A'));
  const variants = [
    fc.record({ query: replaceOneField(query, [...queryNames, 'unknown'], malformedText) }),
    queryNames.includes('cursor') &&
      fc.record({ query: replaceOneField(query, ['cursor'], malformedCursor) }),
    params && fc.record({ params: replaceOneField(params, Object.keys(params), pathSegment) }),
    method !== 'get' && fc.record({ body: rawBody }),
    body && {
      weight: 4,
      arbitrary: fc.record({ body: replaceOneField(body, Object.keys(body), malformedValue) }),
    },
  ];
  return fc.oneof(...variants.filter((variant) => variant !== false && variant !== undefined));
}

describe('malformed requests', () => {
  it.each(operations)('never fail $method $path with a 5xx', async (operation) => {
    const { expectations, prepare } = getOperationCase(operation);
    const { party, params, query, body } = await prepare(server);
    const credentials =
      expectations.party === 'allowed'
        ? createUserHeaders(party)
        : await createAgentHeaders(server);
    const headers = { ...credentials, 'Content-Type': 'application/json' };
    const validRequest = { params, query, body };

    const property = fc.asyncProperty(
      createMalformedRequests(operation, validRequest),
      async (changes) => {
        const response = await sendRequest(
          server,
          operation,
          { ...validRequest, ...changes },
          headers,
        );
        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, settings);
  });
});

describe('corrupt images', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('never fail a %s upload with a 5xx', async (format) => {
    const user = await createUser(server);
    const validImage = await createImage().toFormat(format).toBuffer();

    const property = fc.asyncProperty(corruptImage(validImage), async (image) => {
      expect((await sendUpload(user, image)).status).toBeLessThan(500);
    });

    await fc.assert(property, settings);
  });
});

describe('malformed frames', () => {
  it.each(['message.send', 'message.read', 'needs.watch'])(
    'of type %s cause no internal error',
    async (type) => {
      const { client, provider, needId } = await createQuotedScenario(server);
      const socket = await connectSocket(server.port, client.token);
      const validPayload = {
        clientMsgId: randomUUID(),
        needId,
        providerId: provider.id,
        body: 'Γεια',
        sequence: 1,
        needIds: [],
      };
      const frame = fc.oneof(
        malformedText,
        replaceOneField(validPayload, Object.keys(validPayload), malformedValue).map((payload) =>
          JSON.stringify({ type, payload }),
        ),
      );

      const property = fc.asyncProperty(frame, async (text) => {
        socket.socket.send(text);
        await socket.waitUntilIdle();
        expect(socket.frames.map(({ payload }) => payload.code)).not.toContain('internal_error');
      });

      await fc.assert(property, { ...settings, numRuns: settings.numRuns * 3 });
    },
  );
});
