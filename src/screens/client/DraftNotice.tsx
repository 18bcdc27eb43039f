import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <Card isPadded={false} className="flex-row items-center py-1 pl-4 pr-1">
      <IconText icon={History} text={t('form.draftRestored')} className="flex-1 py-2" />
      <Button variant="link" size="small" label={t('form.startOver')} onPress={onDiscard} />
    </Card>
  );
}
