import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { SkeletonCards } from '../../components/SkeletonCards';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { useConfig } from '../../hooks/useConfig';
import { TextSection } from './TextSection';

/** The operator's name and address, from the server's configuration. */
export function ContactCard(): ReactElement {
  const { t } = useTranslation('legal');
  const showToast = useToast();
  const config = useConfig();
  if (!config.data) return <QueryFallback query={config} skeleton={<SkeletonCards count={1} />} />;

  const { name, email } = config.data.operator;
  const composeEmail = (): void => {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast(t('contact.failed', { email }), 'error'),
    );
  };
  return (
    <TextSection icon={Mail} title={t('contact.title')} text={t('contact.operator', { name })}>
      <Text selectable weight="medium">
        {email}
      </Text>
      <Button variant="secondary" size="small" label={t('contact.action')} onPress={composeEmail} />
    </TextSection>
  );
}
