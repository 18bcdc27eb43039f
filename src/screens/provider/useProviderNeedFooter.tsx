import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { NeedDetail } from '../../hooks/useNeeds';
import { getActiveQuote } from '../../hooks/useQuotes';
import { useSwitchRole } from '../../hooks/useSwitchRole';
import { MarkDoneButton } from './MarkDoneButton';

/** The provider's one primary action on `need`, or null when they can only wait. */
export function useProviderNeedFooter(need: NeedDetail): ReactElement | null {
  const { t } = useTranslation('provider');
  const navigation = useNavigation();
  const switchRole = useSwitchRole();
  const { id: needId, allowedActions } = need;
  // A notification can open this screen in the client role, whose tabs have no Browse.
  const openBrowse = (): void => switchRole('provider');

  // To a provider who may not quote, the Quote Form explains why.
  if (need.status === 'open') {
    const newQuoteLabel = t(need.ownQuote ? 'detail.quoteAgain' : 'detail.quote');
    return (
      <Button
        label={getActiveQuote(need) ? t('detail.editQuote') : newQuoteLabel}
        onPress={() => navigation.navigate('QuoteForm', { needId })}
      />
    );
  }
  if (allowedActions.includes('mark_done')) return <MarkDoneButton needId={needId} />;
  if (allowedActions.includes('review')) {
    return (
      <Button
        label={t('detail.review')}
        onPress={() => navigation.navigate('Review', { needId })}
      />
    );
  }
  if (!need.awardedProvider) {
    return <Button variant="secondary" label={t('detail.browse')} onPress={openBrowse} />;
  }
  return null;
}
