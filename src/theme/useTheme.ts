import { createContext, useContext } from 'react';

import { useRequiredContext } from '../contexts/useRequiredContext';
import { themeColors, type ColorSchemeName, type ThemeColors } from './colors';

export const appearances = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof appearances)[number];

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export const ColorSchemeContext = createContext<ColorSchemeName>('light');
export const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useColorSchemeName(): ColorSchemeName {
  return useContext(ColorSchemeContext);
}

/** Token values, for props that take a colour and not a class name. */
export function useThemeColors(): ThemeColors {
  return themeColors[useColorSchemeName()];
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}
