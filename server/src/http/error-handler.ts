import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionError } from '../database/errors.js';
import { type Problem, ProblemError } from './problem.js';

function getHttpStatus(error: unknown): number | undefined {
  const hasStatus = error instanceof Error && 'status' in error;
  return hasStatus && typeof error.status === 'number' ? error.status : undefined;
}

export function convertToProblem(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (isConnectionError(error)) {
    return new ProblemError('service_unavailable', 'the database is unreachable', {
      retryAfterSeconds: 5,
    }).problem;
  }

  // Express and its body parser report bad requests as errors with a status.
  const status = getHttpStatus(error) ?? 500;
  if (status === 413) return new ProblemError('payload_too_large', 'the body is too large').problem;
  if (status === 404) return new ProblemError('not_found', 'the file was not found').problem;
  if (status < 500) {
    return new ProblemError('malformed_request', 'the URL or body cannot be parsed').problem;
  }
  return new ProblemError('internal_error', 'the server failed to handle the request').problem;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const problem = convertToProblem(error);
    if (problem.status >= 500 && !(error instanceof ProblemError)) {
      logger.error({ err: error, requestId: request.id }, 'request failed');
    }
    if (problem.retryAfterSeconds) response.set('Retry-After', String(problem.retryAfterSeconds));
    response.status(problem.status).type('application/problem+json').json(problem);
  };
}
