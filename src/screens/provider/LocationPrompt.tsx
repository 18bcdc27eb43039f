import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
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
      <IconText icon={LocateFixed} text={t('area.explanation')} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          variant="secondary"
          size="small"
          label={t('area.useDevice')}
          isLoading={location.isLocating}
          className="grow"
          onPress={() => void requestLocation()}
        />
        <Button
          variant="ghost"
          size="small"
          label={t('area.notNow')}
          onPress={location.selectBase}
        />
      </View>
    </Card>
  );
}
