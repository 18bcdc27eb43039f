import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import type { Locale } from 'date-fns/locale';
import { el } from 'date-fns/locale/el';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../i18n/language';

/** Takes a Date, an ISO timestamp or a YYYY-MM-DD calendar date. */
type DateFormatter = (value: Date | string) => string;

export interface DateFormatters {
  /** 14 Jan, with the year when it is not the current one. */
  formatDate: DateFormatter;
  /** Thursday 14 January, with the year when it is not the current one. */
  formatLongDate: DateFormatter;
  /** Today, Yesterday, Tomorrow or the long date. */
  formatDay: DateFormatter;
  formatTime: DateFormatter;
  formatDateTime: DateFormatter;
  /** 14 Jan 2027, 14:05: always with the year, for records. */
  formatTimestamp: DateFormatter;
  formatMonth: DateFormatter;
  formatLongMonth: DateFormatter;
  /** 5 minutes ago, or in 2 days. */
  formatRelativeTime: DateFormatter;
  /** 2 days. At least 1 minute. */
  formatTimeUntil: DateFormatter;
}

const minuteMs = 60_000;
// The no-break space keeps the day and the month on one line.
const dayMonthPattern = 'd\u00a0MMM';
const locales: Record<Language, Locale> = { el, en: enGB };
// date-fns would write "5 λεπτά πριν", which is not the usual Greek word order.
const relativeTimeLabels: Record<Language, { now: string; past: string; future: string }> = {
  el: { now: 'μόλις τώρα', past: 'πριν από %s', future: 'σε %s' },
  en: { now: 'just now', past: '%s ago', future: 'in %s' },
};
const dayLabelsByOffset: Record<Language, Record<number, string>> = {
  el: { [-1]: 'Χθες', 0: 'Σήμερα', 1: 'Αύριο' },
  en: { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' },
};

function toDate(value: Date | string): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

export function createDateFormatters(language: Language): DateFormatters {
  const locale = locales[language];
  const createFormatter =
    (pattern: string, otherYearPattern = pattern): DateFormatter =>
    (value) => {
      const date = toDate(value);
      return format(date, isThisYear(date) ? pattern : otherYearPattern, { locale });
    };
  const formatLongDate = createFormatter('EEEE d MMMM', 'EEEE d MMMM yyyy');

  return {
    formatDate: createFormatter(dayMonthPattern, `${dayMonthPattern} yyyy`),
    formatLongDate,
    formatDay: (value) =>
      dayLabelsByOffset[language][differenceInCalendarDays(toDate(value), Date.now())] ??
      formatLongDate(value),
    formatTime: createFormatter('HH:mm'),
    formatDateTime: createFormatter(`${dayMonthPattern}, HH:mm`, `${dayMonthPattern} yyyy, HH:mm`),
    formatMonth: createFormatter('LLL'),
    formatTimestamp: createFormatter(`${dayMonthPattern} yyyy, HH:mm`),
    formatLongMonth: createFormatter('LLLL yyyy'),
    formatRelativeTime: (value) => {
      const offsetMs = toDate(value).getTime() - Date.now();
      const { now, past, future } = relativeTimeLabels[language];
      if (Math.abs(offsetMs) < minuteMs) {
        return now;
      }
      const duration = formatDistanceStrict(offsetMs, 0, { locale });
      return (offsetMs < 0 ? past : future).replace('%s', duration);
    },
    formatTimeUntil: (value) => {
      const now = Date.now();
      return formatDistanceStrict(Math.max(toDate(value).getTime(), now + minuteMs), now, {
        locale,
      });
    },
  };
}
