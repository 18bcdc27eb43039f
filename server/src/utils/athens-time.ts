import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

export const ATHENS_TIME_ZONE = 'Europe/Athens';
export const athensTime = tz(ATHENS_TIME_ZONE);

/** The calendar date in Greece at `time`, as YYYY-MM-DD, whatever the server's time zone. */
export function formatAthensDate(time: Date): string {
  return format(time, 'yyyy-MM-dd', { in: athensTime });
}
