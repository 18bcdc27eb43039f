import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { DeletionStatus } from '../../hooks/useAccount';
import { ExportDataRow } from './ExportDataRow';
import { TextSection } from './TextSection';
import { UnfinishedNeeds } from './UnfinishedNeeds';

const EFFECTS = [
  { name: 'now', icon: EyeOff, tone: 'warning' },
  { name: 'erased', icon: Eraser, tone: 'danger' },
  { name: 'kept', icon: Archive, tone: 'neutral' },
] as const;

export function DeletionEffects({ unfinishedNeeds }: DeletionStatus): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <Text color="secondary">{t('deletion.intro')}</Text>
      {EFFECTS.map(({ name, icon, tone }) => (
        <TextSection
          key={name}
          icon={icon}
          tone={tone}
          title={t(`deletion.effects.${name}.title`)}
          text={t(`deletion.effects.${name}.text`)}
        />
      ))}
      <UnfinishedNeeds needs={unfinishedNeeds} />
      <RowGroup title={t('deletion.keepCopy')}>
        <ExportDataRow />
      </RowGroup>
    </>
  );
}
