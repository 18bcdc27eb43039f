export const lightColors = {
  background: '#f3f4f6',
  surface: '#ffffff',
  border: '#e5e7eb',
  inputBorder: '#8b93a1',
  text: '#111827',
  secondary: '#4b5563',
  placeholder: '#6b7280',
  white: '#ffffff',
  primary: '#4f46e5',
  accent: '#4f46e5',
  primaryTint: '#eef2ff',
  success: '#047857',
  successTint: '#d1fae5',
  successFill: '#047857',
  warning: '#92400e',
  warningTint: '#fef3c7',
  danger: '#b91c1c',
  dangerTint: '#fee2e2',
  dangerFill: '#b91c1c',
  star: '#f59e0b',
  savings: '#34d399',
  badge: '#dc2626',
  scrim: '#030712a3',
  overlay: '#ffffff14',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;
export type ColorSchemeName = 'light' | 'dark';

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0b0f1a',
  surface: '#171c2c',
  border: '#2b3247',
  text: '#f3f4f6',
  secondary: '#a8b0c0',
  placeholder: '#8b93a1',
  accent: '#a5b4fc',
  primaryTint: '#252a55',
  success: '#6ee7b7',
  successTint: '#0c3a2e',
  warning: '#fcd34d',
  warningTint: '#42300a',
  danger: '#fca5a5',
  dangerTint: '#4a1518',
};

export const themeColors: Record<ColorSchemeName, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};
