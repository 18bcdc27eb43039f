import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useRole } from '../../contexts/RoleContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSwitchRole } from '../../hooks/useSwitchRole';
import { formatPhone } from '../../utils/phone';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const { role } = useRole();
  const switchRole = useSwitchRole();
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar name={user.displayName} size="large" />
        <View className="flex-1">
          <Text variant="heading">{user.displayName}</Text>
          {user.phone !== null && <Text color="secondary">{formatPhone(user.phone)}</Text>}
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
          onChange={switchRole}
        />
      )}
    </Card>
  );
}
