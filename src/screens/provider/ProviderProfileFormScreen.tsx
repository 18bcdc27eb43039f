import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useRole } from '../../contexts/RoleContext';
import { useToast } from '../../contexts/ToastContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import type { ScreenProps } from '../../navigation/types';
import { ProviderProfileForm } from './ProviderProfileForm';

export function ProviderProfileFormScreen({
  navigation,
}: ScreenProps<'ProviderProfileForm'>): ReactElement {
  const { t } = useTranslation('provider');
  const showToast = useToast();
  const { setRole } = useRole();
  const query = useOwnProviderProfile();
  // Read once, because the first save makes the user a provider while the form is still open.
  const [isEditing] = useState(useCurrentUser().isProvider);
  const header = (
    <StackHeader title={t(isEditing ? 'profileForm.editTitle' : 'profileForm.title')} />
  );

  function closeForm(): void {
    showToast(t('profileForm.saved'));
    navigation.goBack();
  }

  function continueToVerification(): void {
    setRole('provider');
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Verification' }] });
  }

  if (!isEditing) {
    return (
      <ProviderProfileForm header={header} profile={undefined} onSaved={continueToVerification} />
    );
  }
  if (query.data) {
    return <ProviderProfileForm header={header} profile={query.data} onSaved={closeForm} />;
  }
  return (
    <Screen header={header}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
