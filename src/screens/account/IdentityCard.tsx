import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Rating } from '../../components/Rating';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useRole } from '../../contexts/RoleContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import { useSwitchRole } from '../../hooks/useSwitchRole';
import { formatPhone } from '../../utils/phone';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const { role } = useRole();
  const switchRole = useSwitchRole();
  const { data: profile } = useOwnProviderProfile();
  return (
    <Card>
      <View className="items-center gap-2">
        <Avatar name={user.displayName} size="large" />
        <View className="max-w-full items-center">
          <View className="max-w-full flex-row items-center gap-1.5">
            <Text variant="heading" className="shrink text-center">
              {user.displayName}
            </Text>
            {profile?.verification === 'verified' && <VerifiedBadge />}
          </View>
          {user.phone !== null && <Text color="secondary">{formatPhone(user.phone)}</Text>}
          {profile && role === 'provider' && (
            <Rating average={profile.ratingAvg} count={profile.ratingCount} />
          )}
        </View>
      </View>
      {user.isProvider && (
        <SegmentedControl
          label={t('role.label')}
          options={[
            { value: 'client', label: t('role.client') },
            { value: 'provider', label: t('role.provider') },
          ]}
          value={role}
          onChange={(nextRole) => nextRole !== role && switchRole(nextRole)}
        />
      )}
    </Card>
  );
}
