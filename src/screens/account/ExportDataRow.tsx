import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useExportData } from '../../hooks/useAccount';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation('account');
  const exportData = useExportData();
  return (
    <ListRow
      icon={Download}
      label={t('settings.exportData')}
      description={t('settings.exportHint')}
      isLoading={exportData.isPending}
      onPress={() => exportData.mutate()}
    />
  );
}
