import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { SkeletonCards } from '../../components/SkeletonCards';
import { Text } from '../../components/Text';
import { useConfig } from '../../hooks/useConfig';
import { EmailSupportButton } from './EmailSupportButton';
import { TextSection } from './TextSection';

/** The operator's name and email address, from the server's configuration. */
export function OperatorCard(): ReactElement {
  const { t } = useTranslation('legal');
  const config = useConfig();
  if (!config.data) return <QueryFallback query={config} skeleton={<SkeletonCards count={1} />} />;

  const { name, email } = config.data.operator;
  return (
    <TextSection icon={Mail} title={t('contact.title')} text={t('contact.operator', { name })}>
      <Text selectable weight="medium">
        {email}
      </Text>
      <EmailSupportButton />
    </TextSection>
  );
}
