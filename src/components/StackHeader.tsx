import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from './IconButton';
import { NARROW_WINDOW_WIDTH } from './screenLayout';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  leading,
  actions,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const hasCompactTitle = Boolean(leading) || (isNarrow && Boolean(actions));
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={ChevronLeft}
          label={t('action.back')}
          onPress={() => navigation.goBack()}
        />
        {leading}
        <View className="flex-1">
          <Text
            role="heading"
            variant={hasCompactTitle ? 'subheading' : 'heading'}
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
