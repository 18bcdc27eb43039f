import type { ServerEvent } from './server-event.js';

// PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more.
const MAX_PAYLOAD_BYTES = 7900;

/** Packs `events`, in order, into JSON arrays that each fit one NOTIFY. */
export function packEvents(events: ServerEvent[]): string[] {
  const batches: string[][] = [];
  let byteCount = Infinity;
  for (const event of events) {
    const json = JSON.stringify(event);
    const eventByteCount = Buffer.byteLength(json) + 1;
    if (byteCount + eventByteCount > MAX_PAYLOAD_BYTES) {
      batches.push([]);
      byteCount = 0;
    }
    batches.at(-1)?.push(json);
    byteCount += eventByteCount;
  }
  return batches.map((batch) => `[${batch.join(',')}]`);
}
