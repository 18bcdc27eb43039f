import { z } from 'zod';
import { fieldErrorCodes, type ProblemCode, statusByProblemCode } from './problem-codes.js';

export const problemCodeSchema = z
  .enum(Object.keys(statusByProblemCode) as ProblemCode[])
  .meta({ id: 'ProblemCode' });

export const problemSchema = z
  .object({
    status: z.int(),
    code: problemCodeSchema,
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), code: z.enum(fieldErrorCodes) })).optional(),
    needId: z.uuid().optional(),
    disputeId: z.uuid().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;
type ProblemExtensions = Omit<Problem, 'status' | 'code' | 'detail'>;

/** An expected refusal. `detail` is for programmers and holds no personal data. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    this.problem = { status: statusByProblemCode[code], code, detail, ...extensions };
  }
}

/** Answers 404 for a resource that does not exist or that the caller may not see. */
export function requireFound<T>(resource: T | null | undefined, description: string): T {
  if (resource === undefined || resource === null) {
    throw new ProblemError('not_found', `${description} was not found`);
  }
  return resource;
}
