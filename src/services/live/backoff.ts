const initialDelayMs = 500;
const maxDelayMs = 30_000;

/** Doubles with each failure. The jitter keeps clients from reconnecting at the same time. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(initialDelayMs * 2 ** failureCount, maxDelayMs);
  return delayMs * (0.75 + Math.random() / 4);
}
