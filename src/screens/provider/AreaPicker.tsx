import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable } from 'react-native';

import { Band } from '../../components/Band';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import type { BrowseArea } from '../../hooks/useBrowse';
import type { BrowseLocation } from '../../hooks/useBrowseLocation';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocationProblem } from './useLocationProblem';

interface AreaPickerProps {
  area: BrowseArea;
  location: BrowseLocation;
}

function SourceButton({ location }: Pick<AreaPickerProps, 'location'>): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  if (location.status === 'blocked') {
    return (
      <Button label={t('common:action.openSettings')} onPress={() => void Linking.openSettings()} />
    );
  }
  if (location.status === 'located') {
    return <Button icon={House} label={t('area.useBase')} onPress={location.selectBase} />;
  }
  return (
    <Button
      icon={LocateFixed}
      label={t('area.useDevice')}
      isLoading={location.isLocating}
      onPress={() => void location.selectDevice()}
    />
  );
}

/** Names the searched area, and opens a sheet that switches between the device and the base. */
export function AreaPicker({ area, location }: AreaPickerProps): ReactElement {
  const { t } = useTranslation('provider');
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  const describeProblem = useLocationProblem();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const radius = formatDistance(area.radiusKm);
  const summary = `${area.regionName} · ${radius}`;
  const icon = area.source === 'device' ? LocateFixed : House;
  const problem = area.isDeviceOutsideGreece
    ? t('area.outsideGreece')
    : describeProblem(location.status);

  function openProfileForm(): void {
    setIsSheetVisible(false);
    navigation.navigate('ProviderProfileForm');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('area.label', { area: summary })}
        onPress={() => setIsSheetVisible(true)}
        className="-my-3 min-h-11 max-w-full flex-row items-center gap-1 self-start active:opacity-60"
      >
        <IconText
          icon={icon}
          text={summary}
          color="accent"
          weight="semibold"
          numberOfLines={1}
          className="shrink"
        />
        <Icon icon={ChevronDown} size={14} color="accent" />
      </Pressable>
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('area.title')}
        footer={
          <>
            <SourceButton location={location} />
            <Button variant="link" size="small" label={t('area.edit')} onPress={openProfileForm} />
          </>
        }
      >
        <Band
          tone={problem ? 'warning' : 'primary'}
          icon={icon}
          text={problem ?? t(`area.${area.source}`, { radius, regionName: area.regionName })}
        />
        <Text color="secondary">{t('area.explanation')}</Text>
      </BottomSheet>
    </>
  );
}
