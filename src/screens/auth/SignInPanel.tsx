import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { GoogleMark } from '../../components/GoogleMark';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useSignIn } from '../../hooks/useSignIn';

const BENEFITS = [
  { textKey: 'welcome.savings', icon: TrendingDown },
  { textKey: 'welcome.verified', icon: BadgeCheck },
  { textKey: 'welcome.payment', icon: ShieldCheck },
] as const;

export function SignInPanel(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();

  const renderLink = (screenName: 'Terms' | 'Privacy'): ReactElement => (
    <Text
      role="link"
      variant="caption"
      color="secondary"
      className="underline"
      onPress={() => navigation.navigate(screenName)}
    />
  );

  return (
    <View className="rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="gap-3 p-6 pb-5">
        {BENEFITS.map(({ textKey, icon }) => (
          <View key={textKey} className="flex-row items-center gap-3">
            <IconTile icon={icon} size="small" />
            <Text weight="medium" className="flex-1">
              {t(textKey)}
            </Text>
          </View>
        ))}
        <View className="pt-2">
          <FormError message={signIn.errorMessage} />
          <Button
            variant="outline"
            leading={<GoogleMark />}
            label={t('welcome.signIn')}
            isLoading={signIn.isPending}
            onPress={() => signIn.mutate()}
          />
        </View>
        <Text variant="caption" color="secondary" className="text-center">
          <Trans
            t={t}
            i18nKey="welcome.consent"
            components={{ terms: renderLink('Terms'), privacy: renderLink('Privacy') }}
          />
        </Text>
      </View>
    </View>
  );
}
