import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryTile } from '../../components/CategoryTile';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { Category } from '../../theme/categories';

interface NeedCardHeadingProps {
  category: Category;
  title: string;
  location: string;
  amountCents: number;
  amountLabel: string;
}

export function NeedCardHeading(props: NeedCardHeadingProps): ReactElement {
  const { category, title, location, amountCents, amountLabel } = props;
  const { formatMoney } = useFormatters();
  return (
    <View className="flex-row items-start gap-3">
      <CategoryTile category={category} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        <IconText icon={MapPin} text={location} numberOfLines={2} />
      </View>
      <View className="items-end">
        <Text variant="heading">{formatMoney(amountCents)}</Text>
        <Text variant="caption" color="secondary">
          {amountLabel}
        </Text>
      </View>
    </View>
  );
}
