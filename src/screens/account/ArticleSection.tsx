import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';

interface ArticleSectionProps {
  icon: LucideIcon;
  title: string;
  /** Paragraphs are separated by an empty line. */
  text: string;
}

/** A row that expands to its text. */
export function ArticleSection({ icon, title, text }: ArticleSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="active:bg-background"
      >
        <RowContent icon={icon} label={title}>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondary" />
        </RowContent>
      </Pressable>
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          {text.split('\n\n').map((paragraph) => (
            <Text key={paragraph} color="secondary">
              {paragraph}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
