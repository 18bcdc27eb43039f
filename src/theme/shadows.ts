import type { ViewStyle } from 'react-native';

// Styles, because NativeWind turns a shadow class into an elevation on Android, which is far darker.
export const cardShadow: ViewStyle = { boxShadow: '0 2px 6px rgba(17, 24, 39, 0.07)' };
export const floatingShadow: ViewStyle = { boxShadow: '0 8px 24px rgba(17, 24, 39, 0.22)' };
