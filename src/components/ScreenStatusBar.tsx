import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Screens under the top one stay mounted, so only the focused one sets the status bar. */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
