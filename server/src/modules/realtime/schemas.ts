import { z } from 'zod';
import { problemCodeSchema } from '../../http/problem.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';
import { messageSchema, sequenceSchema } from '../chat/schemas.js';

const MAX_WATCHED_NEEDS = 50;

function createFrameSchema<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  payload: Shape,
): z.ZodObject<{ type: z.ZodLiteral<Type>; payload: z.ZodObject<Shape> }> {
  return z.object({ type: z.literal(type), payload: z.object(payload) });
}

const clientMsgId = z.string().regex(/^[\w.:-]{1,64}$/);
const threadKey = { needId: idSchema, providerId: idSchema };
const refusal = {
  code: problemCodeSchema,
  detail: z.string(),
  retryAfterSeconds: z.int().optional(),
};

/** Enough of a `message.send` frame to refuse it by its id. */
export const messageEnvelopeSchema = createFrameSchema('message.send', { clientMsgId });

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    createFrameSchema('message.send', {
      clientMsgId,
      ...threadKey,
      body: createTextSchema(limits.messageLength),
    }),
    createFrameSchema('message.read', { ...threadKey, sequence: sequenceSchema }),
    createFrameSchema('needs.watch', { needIds: z.array(idSchema).max(MAX_WATCHED_NEEDS) }),
    createFrameSchema('ping', {}),
  ])
  .meta({ id: 'ClientFrame', description: 'A frame that the app sends on the WebSocket /ws' });
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    createFrameSchema('message.ack', {
      clientMsgId,
      id: z.uuid(),
      sequence: sequenceSchema,
      sentAt: z.date(),
    }),
    createFrameSchema('message.refused', { clientMsgId, ...refusal }),
    z.object({ type: z.literal('message.new'), payload: messageSchema }),
    createFrameSchema('thread.read', {
      ...threadKey,
      readerId: z.uuid(),
      sequence: sequenceSchema,
      readAt: z.date(),
    }),
    createFrameSchema('need.changed', { needId: z.uuid() }),
    createFrameSchema('user.changed', {}),
    createFrameSchema('notifications.changed', {}),
    // The server may have missed events, so the app refetches what it shows.
    createFrameSchema('resync', {}),
    createFrameSchema('pong', {}),
    createFrameSchema('error', refusal),
  ])
  .meta({ id: 'ServerFrame', description: 'A frame that the server sends on the WebSocket /ws' });
export type ServerFrame = z.input<typeof serverFrameSchema>;

export const frameSchemas: z.ZodType[] = [clientFrameSchema, serverFrameSchema];
