import createClient from 'openapi-fetch';
import type { paths } from '../generated/schema';
import type { Schemas } from './types';

export class ApiError extends Error {
  constructor(readonly problem: Schemas['Problem']) {
    super(problem.detail);
  }
}

// The server refuses a write without this header, which another site cannot send.
export const api = createClient<paths>({ headers: { 'X-Requested-With': 'backoffice' } });

/** Returns the response body, or throws the problem as an ApiError. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: Schemas['Problem']; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  // A proxy's error page is not a problem document.
  if (error?.code) throw new ApiError(error);
  if (!response.ok) throw new Error(`${response.url} answered with status ${response.status}`);
  return data as Data;
}

export function getProblemCode(error: Error | null): Schemas['ProblemCode'] | undefined {
  return error instanceof ApiError ? error.problem.code : undefined;
}

export function getPhotoUrl(photoId: string, size: 'thumbnail' | 'full'): string {
  return `/backoffice/api/photos/${photoId}?size=${size}`;
}
