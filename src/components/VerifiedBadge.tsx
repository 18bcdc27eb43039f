import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Pill } from './Pill';

export function VerifiedBadge({ hasLabel = false }: { hasLabel?: boolean }): ReactElement {
  const { t } = useTranslation('common');
  if (hasLabel) return <Pill tone="primary" icon={BadgeCheck} label={t('verifiedProvider')} />;
  return (
    <View accessible role="img" aria-label={t('verifiedProvider')}>
      <Icon icon={BadgeCheck} size={17} color="accent" />
    </View>
  );
}
