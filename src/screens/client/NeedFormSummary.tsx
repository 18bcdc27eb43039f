import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryTile } from '../../components/CategoryTile';
import { Text } from '../../components/Text';
import { formatLocationName } from '../../hooks/useLocationPicker';
import type { NeedFormValues } from './useNeedForm';

interface NeedFormSummaryProps {
  values: NeedFormValues;
  onEdit: () => void;
}

export function NeedFormSummary({ values, onEdit }: NeedFormSummaryProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { category, title, location } = values;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {category && <CategoryTile category={category} />}
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {location && (
            <Text variant="caption" color="secondary">
              {formatLocationName(location)}
            </Text>
          )}
        </View>
        <Button
          variant="link"
          size="small"
          className="-mx-3"
          label={t('common:action.change')}
          accessibilityLabel={t('form.changeDetails')}
          onPress={onEdit}
        />
      </View>
    </Card>
  );
}
