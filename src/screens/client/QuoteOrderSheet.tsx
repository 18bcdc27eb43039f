import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { BoostedPill } from './BoostedPill';

export function QuoteOrderSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <BottomSheet {...sheetProps} title={t('quote.orderTitle')}>
      <Text>{t('quote.orderByPrice')}</Text>
      <View className="items-start gap-1.5">
        <BoostedPill />
        <Text color="secondary">{t('quote.orderBoosted')}</Text>
      </View>
      <View className="items-start gap-1.5">
        <Pill tone="success" label={t('quote.cheapest')} />
        <Text color="secondary">{t('quote.orderCheapest')}</Text>
      </View>
    </BottomSheet>
  );
}
