import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';

export function PartyRow({ label, name }: { label: string; name: string | null }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View accessible className="flex-1">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="subheading">{name ?? t('deletedUser')}</Text>
      </View>
    </View>
  );
}
