import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function MessageSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-2">
      <View className="h-14 w-3/4 rounded-card rounded-bl bg-surface" />
      <View className="h-14 w-1/2 self-end rounded-card rounded-br bg-border" />
      <View className="h-20 w-3/4 rounded-card rounded-bl bg-surface" />
    </View>
  );
}
