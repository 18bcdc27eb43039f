import { createHash } from 'node:crypto';
import type { Request } from 'express';
import { z } from 'zod';
import type { UnitOfWork } from '../database/unit-of-work.js';
import { ProblemError } from './problem.js';
import { parseInput } from './validation.js';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(100).optional(),
});

/** Runs the handler once per user and key, and returns the stored response to a repeated request. */
export async function runIdempotently(
  { database, now }: UnitOfWork,
  userId: string,
  request: Request,
  runHandler: () => Promise<string | null>,
): Promise<string | null> {
  const idempotencyKey = parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
  if (idempotencyKey === undefined) return runHandler();

  const primaryKey = { userId, idempotencyKey };
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.path, request.body]))
    .digest();

  // A concurrent request with the same key waits here until the first one commits or rolls back.
  const insertedRow = await database
    .insertInto('idempotentResponses')
    .values({ ...primaryKey, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();

  if (!insertedRow) {
    const storedRow = await database
      .selectFrom('idempotentResponses')
      .select(['requestHash', 'responseJson'])
      .where((row) => row.and(primaryKey))
      .executeTakeFirstOrThrow();
    if (!storedRow.requestHash.equals(requestHash)) {
      throw new ProblemError(
        'idempotency_key_reused',
        'Idempotency-Key belongs to another request',
      );
    }
    return storedRow.responseJson;
  }

  const responseJson = await runHandler();
  await database
    .updateTable('idempotentResponses')
    .set({ responseJson })
    .where((row) => row.and(primaryKey))
    .execute();
  return responseJson;
}
