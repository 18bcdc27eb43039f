import type { Locale } from '../../database/generated/schema.js';

export function getRegionName(
  need: { townNameEl: string; townNameEn: string },
  locale: Locale,
): string {
  return locale === 'el' ? need.townNameEl : need.townNameEn;
}
