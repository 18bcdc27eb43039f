import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { SummaryRow } from './SummaryRow';

/** Shows the name that submitting the form locks. */
export function VerificationName(): ReactElement {
  const { t } = useTranslation('trust');
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  return (
    <Card>
      <SummaryRow icon={UserRound} title={displayName ?? ''} message={t('verification.nameHint')} />
      <Button
        variant="secondary"
        size="small"
        label={t('verification.changeName')}
        onPress={() => navigation.navigate('EditAccount')}
      />
    </Card>
  );
}
