import { z } from 'zod';
import { defineNeedJob, needPayloadSchema, type JobType } from '../../jobs/job.js';

/** Charges a need after a dispute was resolved for its provider. */
export const collectPaymentJob = defineNeedJob('collect_payment');

/** Refunds the charge of a cancelled need, if it has one. */
export const refundPaymentJob = defineNeedJob('refund_payment');

export const reconcilePaymentJob: JobType<{ needId: string; lookupIndex: number }> = {
  name: 'reconcile_payment',
  payloadSchema: needPayloadSchema.extend({ lookupIndex: z.int() }),
};

export const remindPaymentJob: JobType<{ needId: string; dueAt: string }> = {
  name: 'remind_payment',
  payloadSchema: needPayloadSchema.extend({ dueAt: z.iso.datetime() }),
};
