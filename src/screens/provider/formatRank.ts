import { enGB } from 'date-fns/locale/en-GB';

/** 2nd, or in Greek 2η, which agrees with θέση and so says nothing of the user's gender. */
export function formatRank(rank: number, language: string): string {
  return language === 'el' ? `${rank}η` : enGB.localize.ordinalNumber(rank);
}
