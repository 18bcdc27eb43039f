import Flag from 'lucide-react-native/icons/flag';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { IconText } from './IconText';
import { Stars } from './Stars';
import { Text } from './Text';

interface ReviewCardProps {
  review: { stars: number; text: string; createdAt: string };
  /** Null for a deleted user. */
  authorName: string | null;
  caption?: string;
  onReport?: () => void;
}

export function ReviewCard({
  review,
  authorName,
  caption,
  onReport,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatDate } = useFormatters();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={authorName} size="small" />
        <View className="flex-1 items-start gap-0.5">
          <Text weight="semibold" numberOfLines={1}>
            {authorName ?? t('common:deletedUser')}
          </Text>
          <Stars value={review.stars} />
        </View>
        <Text variant="caption" color="secondary">
          {formatDate(review.createdAt)}
        </Text>
      </View>
      {review.text ? <Text>{review.text}</Text> : null}
      {(caption !== undefined || onReport) && (
        <View className="flex-row items-center justify-end gap-2">
          {caption !== undefined && (
            <IconText
              icon={ReceiptText}
              text={caption}
              color="success"
              weight="semibold"
              className="flex-1"
            />
          )}
          {onReport && (
            <View className="-m-3">
              <IconButton icon={Flag} variant="plain" label={t('report')} onPress={onReport} />
            </View>
          )}
        </View>
      )}
    </Card>
  );
}
