import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBodyStyle } from '../../components/screenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { NeedDetail, ReceivedQuote } from '../../hooks/useNeeds';
import { NoQuotesSection } from './NoQuotesSection';
import { OpenNeedSummary } from './OpenNeedSummary';
import { QuoteCard } from './QuoteCard';
import { QuoteOrderSheet } from './QuoteOrderSheet';

interface OpenNeedBodyProps {
  need: NeedDetail;
  onRefresh: () => Promise<unknown>;
  onAccept: (quote: ReceivedQuote) => void;
  onRaiseBudget: () => void;
}

export function OpenNeedBody({
  need,
  onRefresh,
  onAccept,
  onRaiseBudget,
}: OpenNeedBodyProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { padding, paddingBottom } = useBodyStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const [isOrderSheetVisible, setIsOrderSheetVisible] = useState(false);
  const canAccept = need.allowedActions.includes('accept');

  const header = (
    <View className="gap-3">
      <OpenNeedSummary need={need} />
      {need.quotes.length > 0 && (
        <SectionHeader
          title={t('common:quoteCount', { count: need.quotes.length })}
          action={{ label: t('quote.orderQuestion'), onPress: () => setIsOrderSheetVisible(true) }}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={need.quotes}
        keyExtractor={(quote) => quote.id}
        renderItem={({ item }) => (
          <View className="pt-3">
            <QuoteCard needId={need.id} quote={item} onAccept={canAccept ? onAccept : undefined} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoQuotesSection need={need} onRaiseBudget={onRaiseBudget} />}
        contentContainerStyle={{ padding, paddingBottom }}
        // A cheaper quote arrives at the top, and must not be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
      />
      <QuoteOrderSheet
        isVisible={isOrderSheetVisible}
        onClose={() => setIsOrderSheetVisible(false)}
      />
    </>
  );
}
