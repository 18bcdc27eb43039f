import { defineTask, type Task } from '../../jobs/job.js';
import {
  collectPaymentJob,
  reconcilePaymentJob,
  refundPaymentJob,
  remindPaymentJob,
} from './jobs.js';
import { reconcilePayment } from './reconciliation.js';
import { refundPayment } from './refund.js';
import { remindClientToPay } from './reminders.js';
import { collectPayment } from './service.js';

export const paymentTasks: Task[] = [
  defineTask(collectPaymentJob, collectPayment),
  defineTask(reconcilePaymentJob, reconcilePayment),
  defineTask(refundPaymentJob, refundPayment),
  defineTask(remindPaymentJob, remindClientToPay),
];
