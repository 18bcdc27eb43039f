import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';

export function QuoteOrderSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <BottomSheet {...sheetProps} title={t('quote.orderTitle')}>
      <Text>{t('quote.orderByPrice')}</Text>
      <View className="items-start gap-1.5">
        <Pill tone="warning" icon={Zap} label={t('quote.boosted')} />
        <Text color="secondary">{t('quote.orderBoosted')}</Text>
      </View>
      <View className="items-start gap-1.5">
        <Pill tone="success" label={t('quote.cheapest')} />
        <Text color="secondary">{t('quote.orderCheapest')}</Text>
      </View>
    </BottomSheet>
  );
}
