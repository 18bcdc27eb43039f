import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';

const SOURCES = [
  { key: 'geoNames', name: 'GeoNames', icon: MapPin, url: 'https://www.geonames.org/about.html' },
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    icon: Globe,
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'inter', name: 'Inter', icon: Type, url: 'https://rsms.me/inter/' },
  { key: 'lucide', name: 'Lucide', icon: Shapes, url: 'https://lucide.dev/license' },
] as const;

export function AttributionsScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const showToast = useToast();
  const openLink = (url: string): void => {
    Linking.openURL(url).catch(() => showToast(t('attributions.linkFailed'), 'error'));
  };
  return (
    <Screen header={<StackHeader title={t('attributions.title')} />}>
      <ScrollBody>
        <Text color="secondary">{t('attributions.intro')}</Text>
        <RowGroup>
          {SOURCES.map(({ key, name, icon, url }) => (
            <ListRow
              key={key}
              icon={icon}
              label={name}
              description={t(`attributions.sources.${key}`)}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
