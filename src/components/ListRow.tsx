import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ListRowProps extends RowContentProps {
  value?: string;
  onPress?: () => void;
  isLoading?: boolean;
}

export function ListRow({
  value,
  onPress,
  isLoading = false,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <Text color="secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {isLoading && <Spinner />}
      {onPress && !isLoading && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </RowContent>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className="active:bg-background"
    >
      {content}
    </Pressable>
  );
}
