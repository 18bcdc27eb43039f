import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { RadioGroup } from '../../components/RadioGroup';
import { SearchField } from '../../components/SearchField';
import type { BrowseFilter } from '../../hooks/useBrowse';
import type { Category } from '../../theme/categories';

interface BrowseFiltersProps {
  filter: BrowseFilter;
  categories: Category[];
  onChange: (changes: Partial<BrowseFilter>) => void;
}

const sortOptions = [
  { sort: 'newest', icon: Clock },
  { sort: 'nearest', icon: Navigation },
] as const;

export function BrowseFilters({ filter, categories, onChange }: BrowseFiltersProps): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);

  function selectSort(sort: BrowseFilter['sort']): void {
    setIsSortSheetVisible(false);
    onChange({ sort });
  }

  return (
    <>
      <SearchField
        value={filter.search ?? ''}
        placeholder={t('browse.search')}
        onChangeText={(search) => onChange({ search })}
      />
      <ChipRow>
        <Chip
          icon={ArrowDownUp}
          label={t(`browse.sort.${filter.sort}`)}
          onPress={() => setIsSortSheetVisible(true)}
        />
        {[undefined, ...categories].map((category) => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={category ? t(`common:category.${category}`) : t('browse.allCategories')}
            isSelected={filter.category === category}
            onPress={() => onChange({ category })}
          />
        ))}
      </ChipRow>
      <BottomSheet
        isVisible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
        title={t('browse.sortTitle')}
      >
        <RadioGroup
          label={t('browse.sortTitle')}
          options={sortOptions.map(({ sort, icon }) => ({
            value: sort,
            icon,
            label: t(`browse.sort.${sort}`),
          }))}
          value={filter.sort}
          onChange={selectSort}
        />
      </BottomSheet>
    </>
  );
}
