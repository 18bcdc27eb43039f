import AsyncStorage from '@react-native-async-storage/async-storage';
import { colorScheme } from 'nativewind';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from './ThemeScope';
import { AppearanceContext, appearances, ColorSchemeContext, type Appearance } from './useTheme';

const STORAGE_KEY = 'timio.appearance';

async function loadAppearance(): Promise<Appearance> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return appearances.find((appearance) => appearance === storedValue) ?? 'system';
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [appearance, setAppearance] = useState<Appearance>('system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const applyAppearance = useCallback((nextAppearance: Appearance): void => {
    setAppearance(nextAppearance);
    // The keyboard, pickers and share sheet follow the native scheme.
    colorScheme.set(nextAppearance);
  }, []);

  useEffect(() => {
    void loadAppearance().then((storedAppearance) => {
      if (storedAppearance !== 'system') applyAppearance(storedAppearance);
    });
  }, [applyAppearance]);

  const setting = useMemo(
    () => ({
      appearance,
      setAppearance: (nextAppearance: Appearance): void => {
        applyAppearance(nextAppearance);
        void AsyncStorage.setItem(STORAGE_KEY, nextAppearance);
      },
    }),
    [appearance, applyAppearance],
  );

  return (
    <AppearanceContext value={setting}>
      <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
        <ThemeScope>{children}</ThemeScope>
      </ColorSchemeContext>
    </AppearanceContext>
  );
}
