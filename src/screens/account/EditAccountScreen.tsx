import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ContactFields } from '../../components/ContactFields';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormBody } from '../../components/FormBody';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../contexts/ToastContext';
import { useContactForm } from '../../hooks/useContactForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import type { ScreenProps } from '../../navigation/types';
import { LockedNameFields } from './LockedNameFields';

export function EditAccountScreen({ navigation }: ScreenProps<'EditAccount'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const contactForm = useContactForm(leaveScreen);
  const guard = useDiscardGuard(contactForm.isDirty);
  const verification = useOwnProviderProfile().data?.verification;
  const isNameLocked = verification === 'pending' || verification === 'verified';

  function leaveScreen(): void {
    showToast(t('edit.saved'));
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('edit.title')} />}
      footer={
        <>
          <FormError message={contactForm.errorMessage} />
          <Button
            label={t('common:action.save')}
            isLoading={contactForm.isSubmitting}
            onPress={contactForm.submit}
          />
        </>
      }
    >
      <FormBody>
        {isNameLocked ? (
          <LockedNameFields form={contactForm} />
        ) : (
          <ContactFields form={contactForm} />
        )}
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
