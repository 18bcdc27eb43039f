import type { ApiClient } from '../apiClient';

/** How long the first reads wait for the socket. Cached data is on screen in the meantime. */
export const launchGateTimeoutMs = 1_000;

/**
 * Delays the first reads until the socket is open. No change can then fall between a response and
 * the socket's first event, so the reads need not be repeated when it opens.
 */
export class LaunchGate {
  isOpen = false;
  /** The client whose reads wait for the gate. */
  readonly api: ApiClient;
  private releaseReads = (): void => undefined;

  constructor(api: ApiClient) {
    const opening = new Promise<void>((resolve) => (this.releaseReads = resolve));
    this.api = {
      ...api,
      get: (pathTemplate, ...input) => opening.then(() => api.get(pathTemplate, ...input)),
    };
  }

  open(): void {
    this.isOpen = true;
    this.releaseReads();
  }
}
