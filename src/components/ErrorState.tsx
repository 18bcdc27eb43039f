import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  // The button wraps under the text when a narrow screen or a long label leaves no room beside it.
  return (
    <Card className="flex-row flex-wrap items-center">
      <View className="grow-[99] basis-56 flex-row items-center gap-3">
        <IconTile icon={TriangleAlert} tone="danger" />
        <View accessible role="alert" className="flex-1">
          <Text variant="subheading">{title ?? t('loadError.title')}</Text>
          <Text variant="caption" color="secondary">
            {message ?? t('loadError.message')}
          </Text>
        </View>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('action.retry')}
        onPress={onRetry}
        className="grow"
      />
    </Card>
  );
}
