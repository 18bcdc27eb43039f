import { z } from 'zod';
import type { JobType } from '../../jobs/job.js';

export const pushNotificationsJob: JobType<{ notificationIds: string[] }> = {
  name: 'push_notifications',
  payloadSchema: z.object({ notificationIds: z.array(z.uuid()) }),
};

export interface MessagePushPayload {
  needId: string;
  providerId: string;
  firstSequence: number;
}

/** Enqueued by the database function `store_message`. */
export const pushMessagesJob: JobType<MessagePushPayload> = {
  name: 'push_messages',
  payloadSchema: z.object({ needId: z.uuid(), providerId: z.uuid(), firstSequence: z.int() }),
};
