import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { categories, type Category } from '../theme/categories';
import { CategoryTile } from './CategoryTile';
import { Icon } from './Icon';
import { getSelectionProps, type SelectionRole } from './selectionProps';
import { Text } from './Text';

interface CategoryGridProps {
  onSelect: (category: Category) => void;
  selected?: readonly Category[];
  role?: SelectionRole;
}

export function CategoryGrid({
  onSelect,
  selected = [],
  role = 'button',
}: CategoryGridProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View className="-mx-3 flex-row flex-wrap gap-y-1.5">
      {categories.map((category) => {
        const isSelected = selected.includes(category);
        return (
          <Pressable
            key={category}
            {...getSelectionProps(role, isSelected)}
            aria-label={t(`category.${category}`)}
            onPress={() => onSelect(category)}
            className="w-[33.3%] items-center gap-0.5 active:opacity-70"
          >
            <View
              className={clsx(
                'rounded-[20px] border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <CategoryTile category={category} size="grid" />
              {isSelected && (
                <View className="absolute -right-1.5 -top-1.5 h-5 w-5 items-center justify-center rounded-full bg-primary">
                  <Icon icon={Check} size={13} color="white" />
                </View>
              )}
            </View>
            <Text
              variant="micro"
              color={isSelected ? 'accent' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`category.${category}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
