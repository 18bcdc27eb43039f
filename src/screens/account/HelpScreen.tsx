import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Article } from './Article';

const SECTION_ICONS = {
  clients: ClipboardList,
  providers: BriefcaseBusiness,
  ordering: ArrowDownUp,
  completion: CircleCheck,
  disputes: Scale,
};

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Article
      content={t('help', { returnObjects: true })}
      icon={LifeBuoy}
      sectionIcons={SECTION_ICONS}
    />
  );
}
