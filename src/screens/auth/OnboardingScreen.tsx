import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ContactFields } from '../../components/ContactFields';
import { FormBody } from '../../components/FormBody';
import { FormError } from '../../components/FormError';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useContactForm } from '../../hooks/useContactForm';

const ROLES = [
  { role: 'client', icon: ClipboardList },
  { role: 'provider', icon: BriefcaseBusiness },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { signOut } = useAuth();
  const contactForm = useContactForm();
  return (
    <Screen
      header={
        <TabHeader
          title={t('onboarding.title')}
          subtitle={t('onboarding.subtitle')}
          actions={<Logo size={44} />}
        />
      }
      footer={
        <>
          <FormError message={contactForm.errorMessage} />
          <Button
            label={t('onboarding.submit')}
            isLoading={contactForm.isSubmitting}
            onPress={contactForm.submit}
          />
        </>
      }
    >
      <FormBody>
        <ContactFields form={contactForm} />
        <RowGroup title={t('onboarding.next.title')}>
          {ROLES.map(({ role, icon }) => (
            <ListRow
              key={role}
              icon={icon}
              label={t(`onboarding.next.${role}.title`)}
              description={t(`onboarding.next.${role}.description`)}
            />
          ))}
        </RowGroup>
        <Button
          variant="ghost"
          size="small"
          label={t('onboarding.signOut')}
          onPress={() => void signOut()}
        />
      </FormBody>
    </Screen>
  );
}
