import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../../components/Logo';
import { NARROW_WINDOW_WIDTH } from '../../components/screenLayout';
import { ScreenStatusBar } from '../../components/ScreenStatusBar';
import { Text } from '../../components/Text';
import { AuctionIllustration } from './AuctionIllustration';
import { LanguageToggle } from './LanguageToggle';
import { SignInPanel } from './SignInPanel';

/** On a shorter window it would push the sign-in button out of view. */
const ILLUSTRATION_MIN_HEIGHT = 780;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <View className="flex-1 overflow-hidden bg-primary" style={{ paddingTop: insets.top }}>
      <ScreenStatusBar style="light" />
      <View className="absolute -right-28 top-28 h-72 w-72 rounded-full bg-overlay" />
      <View className="absolute -left-28 top-[44%] h-56 w-56 rounded-full bg-overlay" />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="flex-row items-center gap-2.5 px-6 pt-3">
          <Logo size={40} isInverted />
          <Text variant="title" color="white" className="flex-1">
            Timio
          </Text>
          <LanguageToggle />
        </View>
        <View className="grow justify-evenly gap-4 px-6 py-4">
          <Text
            role="heading"
            variant={width >= NARROW_WINDOW_WIDTH ? 'display' : 'title'}
            color="white"
          >
            {t('welcome.headline')}
          </Text>
          {height >= ILLUSTRATION_MIN_HEIGHT && <AuctionIllustration />}
        </View>
        <SignInPanel />
      </ScrollView>
    </View>
  );
}
