import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  formatLocationName,
  type LocationPicker,
  type PickedLocation,
} from '../../hooks/useLocationPicker';

interface ConfirmedLocationProps {
  location: PickedLocation;
  picker: LocationPicker;
}

export function ConfirmedLocation({ location, picker }: ConfirmedLocationProps): ReactElement {
  const { t } = useTranslation('location');
  const name = formatLocationName(location);
  useAnnouncement(name);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon={MapPin} tone="success" />
        <View className="flex-1">
          <Text variant="subheading">{name}</Text>
          {location.addressText !== undefined && (
            <Text variant="caption" color="secondary">
              {location.addressText}
            </Text>
          )}
        </View>
        <IconButton icon={Pencil} label={t('change')} onPress={picker.clearLocation} />
      </View>
      {picker.alternatives.length > 0 && (
        <>
          <Divider />
          <Text variant="caption" color="secondary">
            {t('alternatives')}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {picker.alternatives.map((alternative) => (
              <Chip
                key={`${alternative.lat},${alternative.lng}`}
                label={formatLocationName(alternative)}
                onPress={() => picker.selectLocation(alternative)}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}
