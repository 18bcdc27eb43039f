import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import type { BrowseLocation } from '../../hooks/useBrowseLocation';
import { useLocationProblem } from './useLocationProblem';

/** Explains the use of the location before the system asks for the permission. */
export function LocationPrompt({ location }: { location: BrowseLocation }): ReactElement {
  const { t } = useTranslation('provider');
  const showToast = useToast();
  const describeProblem = useLocationProblem();

  async function requestLocation(): Promise<void> {
    const problem = describeProblem((await location.selectDevice()).status);
    if (problem) showToast(problem, 'info');
  }

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="secondary" className="flex-1">
          {t('area.prompt')}
        </Text>
        <View className="-m-2.5">
          <IconButton
            icon={X}
            variant="plain"
            label={t('area.notNow')}
            onPress={location.selectBase}
          />
        </View>
      </View>
      <Button
        variant="secondary"
        size="small"
        icon={LocateFixed}
        label={t('area.useDevice')}
        isLoading={location.isLocating}
        onPress={() => void requestLocation()}
      />
    </Card>
  );
}
