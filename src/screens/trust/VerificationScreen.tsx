import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useSwitchRole } from '../../hooks/useSwitchRole';
import { useVerification } from '../../hooks/useVerification';
import type { ScreenProps } from '../../navigation/types';
import { VerificationForm } from './VerificationForm';
import { VerificationProgress } from './VerificationProgress';

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>): ReactElement {
  const { t } = useTranslation('trust');
  const query = useVerification();
  const switchRole = useSwitchRole();
  const header = <StackHeader title={t('verification.title')} />;
  const isSubmitted = query.data?.status === 'pending' || query.data?.status === 'verified';

  if (query.data?.hasProviderProfile && !isSubmitted) {
    return <VerificationForm header={header} verification={query.data} />;
  }
  return (
    <Screen
      header={header}
      footer={
        isSubmitted && (
          <Button label={t('verification.browse')} onPress={() => switchRole('provider')} />
        )
      }
    >
      <QueryView query={query}>
        {(verification) => (
          <ScrollBody onRefresh={query.refetch}>
            {isSubmitted ? (
              <VerificationProgress {...verification} />
            ) : (
              <EmptyState
                icon={BriefcaseBusiness}
                title={t('verification.noProfile.title')}
                message={t('verification.noProfile.message')}
                action={{
                  label: t('verification.noProfile.action'),
                  onPress: () => navigation.replace('ProviderProfileForm'),
                }}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
