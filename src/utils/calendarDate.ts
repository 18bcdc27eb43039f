import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const athensDateFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Athens',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Returns the current date in Europe/Athens as YYYY-MM-DD, in any device time zone. */
export function getAthensToday(now: Date = new Date()): string {
  const [day, month, year] = athensDateFormat.format(now).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the YYYY-MM-DD that a picker displayed. toISOString() would shift it to UTC. */
export function toCalendarDate(pickedDate: Date): string {
  return format(pickedDate, 'yyyy-MM-dd');
}

/** Returns local midnight of a YYYY-MM-DD date. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
