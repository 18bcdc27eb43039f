import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { NeedDetail } from '../../hooks/useNeeds';
import { MarkDoneButton } from './MarkDoneButton';

/** The provider's one primary action on `need`, or null when they can only wait. */
export function useProviderNeedFooter(need: NeedDetail): ReactElement | null {
  const { t } = useTranslation('provider');
  const navigation = useNavigation();
  const { id: needId, allowedActions } = need;
  const openQuoteForm = (): void => navigation.navigate('QuoteForm', { needId });
  // The Quote Form explains the verification to a provider who still needs it.
  const awaitsVerification = need.status === 'open' && need.viewerVerification !== 'verified';

  if (allowedActions.includes('edit_quote')) {
    return <Button label={t('detail.editQuote')} onPress={openQuoteForm} />;
  }
  if (allowedActions.includes('quote') || awaitsVerification) {
    return (
      <Button
        label={t(need.ownQuote ? 'detail.quoteAgain' : 'detail.quote')}
        onPress={openQuoteForm}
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
  return null;
}
