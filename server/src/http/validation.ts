import type { z } from 'zod';
import { type FieldErrorCode, fieldErrorCodes } from './problem-codes.js';
import { ProblemError } from './problem.js';

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  const issueCode: unknown = issue.code === 'custom' ? issue.params?.code : issue.code;
  return fieldErrorCodes.find((code) => code === issueCode) ?? 'invalid';
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { issues } = result.error;
  const detail = issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  const errors = issues.map((issue) => ({
    field: issue.path.join('.'),
    code: getFieldErrorCode(issue),
  }));
  throw new ProblemError('validation_failed', detail, { errors });
}
