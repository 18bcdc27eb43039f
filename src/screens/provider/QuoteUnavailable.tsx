import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { NeedDetail } from '../../hooks/useNeeds';

/** Says why the viewer cannot quote on `need`, and what to do next. */
export function QuoteUnavailable({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const navigation = useNavigation();
  const verification = need.viewerVerification;
  const lockedProps = {
    icon: Lock,
    tone: 'neutral',
    action: { label: t('common:action.back'), onPress: () => navigation.goBack() },
  } as const;

  if (need.status !== 'open') {
    return (
      <EmptyState
        {...lockedProps}
        title={t('quoteForm.closedTitle')}
        message={t('quoteForm.closedMessage')}
      />
    );
  }
  if (verification && verification !== 'verified') {
    return (
      <EmptyState
        icon={ShieldAlert}
        tone={verification === 'rejected' ? 'danger' : 'warning'}
        title={t(`verification.${verification}.title`)}
        message={t(`verification.${verification}.message`)}
        action={{
          label: t(`verification.${verification}.action`),
          onPress: () => navigation.navigate('Verification'),
        }}
      />
    );
  }
  return (
    <EmptyState
      {...lockedProps}
      title={t('quoteForm.unavailableTitle')}
      message={t(
        need.viewerRole === 'client' ? 'quoteForm.ownNeedMessage' : 'quoteForm.restrictedMessage',
      )}
    />
  );
}
