import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { Schemas } from '../../services/apiTypes';
import { DisputeStatusCard } from './DisputeStatusCard';

interface DisputeCardProps {
  need: Pick<Schemas['NeedDetail'], 'dispute'>;
}

export function DisputeCard({ need: { dispute } }: DisputeCardProps): ReactElement | null {
  const { t } = useTranslation('trust');
  const navigation = useNavigation();
  if (!dispute) return null;
  return (
    <DisputeStatusCard status={dispute.status}>
      <Button
        variant="secondary"
        size="small"
        label={t('dispute.view')}
        onPress={() => navigation.navigate('Dispute', { disputeId: dispute.id })}
      />
    </DisputeStatusCard>
  );
}
