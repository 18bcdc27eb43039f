import { Logger as WorkerLogger } from 'graphile-worker';
import { type DestinationStream, type Logger, pino } from 'pino';
import { getErrorCode } from './database/errors.js';

// PostgreSQL errors carry row values in `detail`, so only these fields are logged.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Passes graphile-worker's failures to pino, and its line for every job to the debug level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new WorkerLogger(() => (level, message) => logger[pinoLevels[level]](message));
}
