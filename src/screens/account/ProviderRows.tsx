import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import { verificationStatusTones } from '../../theme/statusTones';

/** The rows lead to their screens whether or not the profile's details have loaded. */
export function ProviderRows(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const user = useCurrentUser();
  const { data: profile } = useOwnProviderProfile();
  return (
    <RowGroup title={t('profile.work')}>
      <ListRow
        icon={BadgeCheck}
        tone={profile ? verificationStatusTones[profile.verification] : 'neutral'}
        label={t('profile.verification')}
        description={profile ? t(`profile.verificationHint.${profile.verification}`) : undefined}
        onPress={() => navigation.navigate('Verification')}
      />
      <ListRow
        icon={Wrench}
        label={t('profile.services')}
        description={
          profile ? `${profile.regionName} · ${formatDistance(profile.radiusKm)}` : undefined
        }
        onPress={() => navigation.navigate('ProviderProfileForm')}
      />
      <ListRow
        icon={Star}
        label={t('profile.publicProfile')}
        onPress={() => navigation.navigate('ProviderProfile', { providerId: user.id })}
      />
    </RowGroup>
  );
}
