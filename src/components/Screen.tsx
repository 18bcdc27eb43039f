import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColorSchemeName } from '../theme/useTheme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenLayoutContext } from './screenLayout';
import { ScreenStatusBar } from './ScreenStatusBar';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  offlineMessage?: string;
}

export function Screen({ header, children, footer, offlineMessage }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const schemeName = useColorSchemeName();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const layout = useMemo(
    () =>
      hasFooter
        ? { bodyBottomInset: 0, footerHeight }
        : { bodyBottomInset: bottomInset, footerHeight: 0 },
    [hasFooter, footerHeight, bottomInset],
  );

  return (
    <View className="flex-1 bg-background">
      <ScreenStatusBar style={schemeName === 'dark' ? 'light' : 'dark'} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
          {header}
        </View>
        <OfflineBanner message={offlineMessage} />
        <ScreenLayoutContext value={layout}>
          <View className="flex-1">{children}</View>
        </ScreenLayoutContext>
        {hasFooter && (
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <View
              className="gap-1 px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
