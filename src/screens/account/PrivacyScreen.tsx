import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Article } from './Article';

const SECTION_ICONS = {
  collected: Database,
  purpose: Target,
  location: MapPin,
  visibility: Eye,
  thirdParties: Share2,
  device: Smartphone,
  retention: Clock,
  rights: ShieldCheck,
};

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Article
      content={t('privacy', { returnObjects: true })}
      icon={Lock}
      sectionIcons={SECTION_ICONS}
    />
  );
}
