import type { ColorSchemeName } from './colors';

export interface Pastel {
  foreground: string;
  background: string;
}

const lightPastels = {
  orange: { foreground: '#c2410c', background: '#ffedd5' },
  blue: { foreground: '#1d4ed8', background: '#dbeafe' },
  yellow: { foreground: '#a16207', background: '#fef9c3' },
  green: { foreground: '#15803d', background: '#dcfce7' },
  violet: { foreground: '#6d28d9', background: '#ede9fe' },
  pink: { foreground: '#be185d', background: '#fce7f3' },
};

export type PastelName = keyof typeof lightPastels;

/** On a dark surface the background is the foreground at 13% opacity. */
function createDarkPastel(foreground: string): Pastel {
  return { foreground, background: `${foreground}21` };
}

/** The colours of category tiles and avatars. */
export const pastels: Record<ColorSchemeName, Record<PastelName, Pastel>> = {
  light: lightPastels,
  dark: {
    orange: createDarkPastel('#fdba74'),
    blue: createDarkPastel('#93c5fd'),
    yellow: createDarkPastel('#fde047'),
    green: createDarkPastel('#86efac'),
    violet: createDarkPastel('#c4b5fd'),
    pink: createDarkPastel('#f9a8d4'),
  },
};
