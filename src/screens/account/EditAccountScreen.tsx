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
import type { ScreenProps } from '../../navigation/types';

export function EditAccountScreen({ navigation }: ScreenProps<'EditAccount'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const contactForm = useContactForm(leaveScreen);
  const guard = useDiscardGuard(contactForm.isDirty);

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
        <ContactFields form={contactForm} />
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
