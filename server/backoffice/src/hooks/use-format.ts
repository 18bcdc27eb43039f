import { intlFormatDistance } from 'date-fns';
import { useTranslation } from 'react-i18next';

interface Format {
  formatMoney(cents: number): string;
  formatDate(isoDate: string): string;
  formatDateTime(isoTime: string): string;
  formatAge(isoTime: string): string;
  /** An erased user has no name. */
  formatName(displayName: string | null): string;
}

const timeZone = 'Europe/Athens';

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === 'el' ? 'el-GR' : 'en-GB';
  return {
    formatMoney: (cents) =>
      (cents / 100).toLocaleString(locale, {
        style: 'currency',
        currency: 'EUR',
        trailingZeroDisplay: 'stripIfInteger',
      }),
    formatDate: (isoDate) =>
      new Date(isoDate).toLocaleDateString(locale, { dateStyle: 'medium', timeZone }),
    formatDateTime: (isoTime) =>
      new Date(isoTime).toLocaleString(locale, {
        dateStyle: 'medium',
        timeStyle: 'short',
        hourCycle: 'h23',
        timeZone,
      }),
    formatAge: (isoTime) => intlFormatDistance(isoTime, new Date(), { locale }),
    formatName: (displayName) => displayName ?? t('person.deleted'),
  };
}

/** The short form of an id that agents quote to each other. */
export function formatReference(id: string): string {
  return `#${id.slice(0, 8)}`;
}

/** Groups the digits of a Greek number. Any other number stays in E.164 form. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+30(\d{3})(\d{3})(\d{4})$/, '+30 $1 $2 $3');
}
