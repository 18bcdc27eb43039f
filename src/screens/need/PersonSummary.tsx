import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';

interface PersonSummaryProps {
  person: {
    displayName: string | null;
    ratingAvg: number | null;
    ratingCount: number;
    isVerified?: boolean;
  };
  ratingSuffix?: string;
  /** Opens the person's profile. */
  onPress?: () => void;
  className?: string;
}

export function PersonSummary({
  person,
  ratingSuffix,
  onPress,
  className,
}: PersonSummaryProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const rowClassName = clsx('flex-row items-center gap-3', className);
  const content = (
    <>
      <Avatar name={person.displayName} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="subheading" numberOfLines={2} className="shrink">
            {person.displayName ?? t('common:deletedUser')}
          </Text>
          {person.isVerified && <VerifiedBadge />}
        </View>
        {person.displayName !== null && (
          <Rating average={person.ratingAvg} count={person.ratingCount} suffix={ratingSuffix} />
        )}
      </View>
    </>
  );

  if (!onPress || person.displayName === null) {
    return <View className={rowClassName}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={t('quote.profileHint')}
      onPress={() => onPress()}
      className={clsx(rowClassName, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  );
}
