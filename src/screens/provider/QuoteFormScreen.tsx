import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import { getActiveQuote, useRecentQuoteMessages } from '../../hooks/useQuotes';
import { useWatchedNeeds } from '../../hooks/useWatchedNeeds';
import type { ScreenProps } from '../../navigation/types';
import { NeedLoader } from '../need/NeedLoader';
import { QuoteForm } from './QuoteForm';
import { QuoteUnavailable } from './QuoteUnavailable';

export function QuoteFormScreen({ route, navigation }: ScreenProps<'QuoteForm'>): ReactElement {
  const { needId } = route.params;
  const { t } = useTranslation('provider');
  const getNeedTitle = useNeedTitle();
  const recentMessages = useRecentQuoteMessages().data?.messages ?? [];
  useWatchedNeeds([needId]);

  return (
    <NeedLoader key={needId} needId={needId} title={t('quoteForm.title')}>
      {(need, refetch) => {
        const { allowedActions } = need;
        const title = t(getActiveQuote(need) ? 'quoteForm.editTitle' : 'quoteForm.title');
        const header = <StackHeader title={title} subtitle={getNeedTitle(need)} />;
        return allowedActions.includes('quote') || allowedActions.includes('edit_quote') ? (
          <QuoteForm
            header={header}
            need={need}
            recentMessages={recentMessages}
            onFinish={() => navigation.popTo('NeedDetail', { needId })}
          />
        ) : (
          <Screen header={header}>
            <ScrollBody onRefresh={refetch}>
              <QuoteUnavailable need={need} />
            </ScrollBody>
          </Screen>
        );
      }}
    </NeedLoader>
  );
}
