import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Article } from './Article';

const SECTION_ICONS = {
  service: Handshake,
  quotes: Gavel,
  payment: CreditCard,
  providers: BadgeCheck,
  reviews: Star,
  disputes: Scale,
  conduct: Flag,
  ending: LogOut,
};

export function TermsScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Article
      content={t('terms', { returnObjects: true })}
      icon={FileText}
      sectionIcons={SECTION_ICONS}
    />
  );
}
