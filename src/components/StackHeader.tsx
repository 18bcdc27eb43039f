import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
  isModal?: boolean;
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  leading,
  actions,
  onBack,
  isModal = false,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={t(isModal ? 'action.close' : 'action.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        {leading}
        <View className="flex-1">
          <Text
            role="heading"
            variant={leading ? 'subheading' : 'heading'}
            numberOfLines={leading ? 1 : 2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <View className="flex-row gap-2">{actions}</View> : null}
      </View>
      {children}
    </View>
  );
}
