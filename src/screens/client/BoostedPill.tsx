import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

export function BoostedPill(): ReactElement {
  const { t } = useTranslation('needs');
  return <Pill tone="warning" icon={Zap} label={t('quote.boosted')} />;
}
