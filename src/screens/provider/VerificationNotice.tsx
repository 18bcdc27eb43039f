import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { Schemas } from '../../services/apiTypes';

export function VerificationNotice({
  status,
}: {
  status: Exclude<Schemas['VerificationStatus'], 'verified'>;
}): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={ShieldAlert}
        tone={status === 'rejected' ? 'danger' : 'warning'}
        label={t(`verification.${status}.title`)}
        description={t(`verification.${status}.message`)}
        onPress={() => navigation.navigate('Verification')}
      />
    </RowGroup>
  );
}
