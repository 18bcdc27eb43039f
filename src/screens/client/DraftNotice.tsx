import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <View className="flex-row items-center rounded-control bg-primaryTint pl-3">
      <IconText
        icon={History}
        text={t('form.draftRestored')}
        color="accent"
        className="flex-1 py-2"
      />
      <Button variant="link" size="small" label={t('form.startOver')} onPress={onDiscard} />
    </View>
  );
}
