import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAuth } from '../../contexts/AuthContext';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useAuth();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  // Revoking the token can take seconds on a weak signal. The screen unmounts when it ends.
  function confirmSignOut(): void {
    setIsSigningOut(true);
    void signOut();
  }

  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        label={t('settings.signOut')}
        onPress={() => setIsConfirming(true)}
        className="mt-2"
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOutConfirm')}
        isLoading={isSigningOut}
        onConfirm={confirmSignOut}
      />
    </>
  );
}
