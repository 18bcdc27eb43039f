import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmailSupportButton } from './EmailSupportButton';
import { TextSection } from './TextSection';

/** Explains why the account is restricted, if it is. */
export function AccountNotices(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { suspensionReason, deletionRequestedAt } = useCurrentUser();
  return (
    <>
      {suspensionReason !== null && (
        <TextSection
          icon={Ban}
          tone="danger"
          title={t('profile.suspended.title')}
          text={t('profile.suspended.message')}
        >
          <Band tone="danger" text={t('profile.suspended.reason', { reason: suspensionReason })} />
          <EmailSupportButton />
        </TextSection>
      )}
      {deletionRequestedAt !== null && (
        <TextSection
          icon={Hourglass}
          tone="warning"
          title={t('profile.deletionPending.title')}
          text={t('profile.deletionPending.message')}
        >
          <Button
            variant="secondary"
            size="small"
            label={t('profile.deletionPending.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </TextSection>
      )}
    </>
  );
}
