import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const text = message ?? t('offline.banner');
  // The screens beneath this one have banners too.
  useAnnouncement(useIsFocused() && !isOnline ? text : null);
  if (isOnline) return null;
  return (
    <View accessible role="status" className="bg-warningTint px-4 py-2.5">
      <IconText
        icon={WifiOff}
        text={text}
        color="warning"
        weight="semibold"
        className="justify-center"
      />
    </View>
  );
}
