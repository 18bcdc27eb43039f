import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { IconText } from './IconText';

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation('common');
  if (useIsOnline()) return null;
  return (
    <View accessible role="status" aria-live="polite" className="bg-warningTint px-4 py-2.5">
      <IconText
        icon={WifiOff}
        text={message ?? t('offline.banner')}
        color="warning"
        weight="semibold"
        className="justify-center"
      />
    </View>
  );
}
