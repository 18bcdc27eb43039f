import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/database.js';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work.js';
import type { Dependencies } from '../dependencies.js';

export interface JobType<Payload> {
  name: string;
  /** Payloads hold ids, never personal data. */
  payloadSchema: z.ZodType<Payload>;
}

export interface Task {
  name: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

type NeedJobType = JobType<{ needId: string }>;

export const needPayloadSchema = z.object({ needId: z.uuid() });

export function defineNeedJob(name: string): NeedJobType {
  return { name, payloadSchema: needPayloadSchema };
}

/** A job can run twice or late, so its handler checks the current state first. */
export function defineTask<Payload>(
  jobType: JobType<Payload>,
  handler: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): Task {
  return {
    name: jobType.name,
    run: (dependencies, payload) => handler(dependencies, jobType.payloadSchema.parse(payload)),
  };
}

/** Declares a task that handles one need in one transaction. */
export function defineNeedTask(
  jobType: NeedJobType,
  handler: (unitOfWork: UnitOfWork, needId: string) => Promise<void>,
): Task {
  return defineTask(jobType, (dependencies, { needId }) =>
    runInTransaction(dependencies, (unitOfWork) => handler(unitOfWork, needId)),
  );
}

/** Call it in the transaction that causes the job. A job replaces a waiting one with its `key`. */
export async function enqueueJob<Payload>(
  database: Database,
  jobType: JobType<Payload>,
  payload: NoInfer<Payload>,
  { runAt, key }: { runAt?: Date; key?: string } = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${jobType.name},
    ${JSON.stringify(payload)}::json,
    run_at => ${runAt ?? null},
    job_key => ${key === undefined ? null : `${jobType.name}:${key}`}
  )`.execute(database);
}
