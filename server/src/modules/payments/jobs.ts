import { z } from 'zod';
import { type JobType, needPayloadSchema } from '../../jobs/job.js';

/** Charges a need after a dispute was resolved for its provider. */
export const collectPaymentJob: JobType<{ needId: string }> = {
  name: 'collect_payment',
  payloadSchema: needPayloadSchema,
};

/** Refunds the charge of a cancelled need, if it has one. */
export const refundPaymentJob: JobType<{ needId: string }> = {
  name: 'refund_payment',
  payloadSchema: needPayloadSchema,
};

export const reconcilePaymentJob: JobType<{ needId: string; lookupIndex: number }> = {
  name: 'reconcile_payment',
  payloadSchema: needPayloadSchema.extend({ lookupIndex: z.int() }),
};

export const remindPaymentJob: JobType<{ needId: string; dueAt: string }> = {
  name: 'remind_payment',
  payloadSchema: needPayloadSchema.extend({ dueAt: z.iso.datetime() }),
};
