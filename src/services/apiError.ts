import type { ProblemCode } from './apiTypes';

/**
 * offline: a write was blocked before it was sent. network: a request got no response.
 * unknown: the response was not a problem document.
 */
export type ErrorCode = ProblemCode | 'offline' | 'network' | 'unknown';

export interface FieldError {
  field: string;
  code: string;
}

export interface Problem {
  code: ErrorCode;
  status?: number;
  detail?: string;
  errors?: FieldError[];
  [extension: string]: unknown;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  /** The HTTP status, or null if there was no response. */
  readonly status: number | null;
  readonly fieldErrors: FieldError[];
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail ?? problem.code);
    this.name = 'ApiError';
    this.code = problem.code;
    this.status = problem.status ?? null;
    this.fieldErrors = problem.errors ?? [];
    this.problem = problem;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True if the server answered with a 4xx status, so the same request would fail again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}
