import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { useToast } from '../../contexts/ToastContext';
import { useConfig } from '../../hooks/useConfig';

export function EmailSupportButton(): ReactElement | null {
  const { t } = useTranslation('legal');
  const showToast = useToast();
  const email = useConfig().data?.operator.email;
  if (!email) return null;

  const composeEmail = (): void => {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast(t('contact.failed', { email }), 'error'),
    );
  };
  return (
    <Button variant="secondary" size="small" label={t('contact.action')} onPress={composeEmail} />
  );
}
