// Socket errors, then the SQLSTATE classes for connection failure, shutdown and too many clients.
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isConnectionError(error: unknown): boolean {
  return (
    CONNECTION_ERROR_CODE.test(getErrorCode(error)) ||
    (error instanceof Error && CONNECTION_ERROR_MESSAGE.test(error.message))
  );
}

export function isDeadlockError(error: unknown): boolean {
  return getErrorCode(error) === '40P01';
}

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === '23505';
}
