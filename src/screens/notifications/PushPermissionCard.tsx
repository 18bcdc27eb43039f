import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { usePushPermission } from '../../hooks/usePush';

/** Explains why pushes do not arrive, and offers the way to allow them. */
export function PushPermissionCard(): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common']);
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const canAsk = permission === 'undetermined';
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon={canAsk ? BellRing : BellOff} tone={canAsk ? 'primary' : 'warning'} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{t(`permission.${permission}.title`)}</Text>
          <Text variant="caption" color="secondary">
            {t(`permission.${permission}.message`)}
          </Text>
        </View>
      </View>
      {canAsk && (
        <Button
          size="small"
          label={t('permission.allow')}
          onPress={() => void requestPermission()}
        />
      )}
      {permission === 'denied' && (
        <Button
          size="small"
          variant="secondary"
          label={t('common:action.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Card>
  );
}
