import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { Text } from '../../components/Text';
import type { NeedDetail } from '../../hooks/useNeeds';

export function HiddenNeedNotice({ need }: { need: NeedDetail }): ReactElement | null {
  const { t } = useTranslation('needs');
  if (need.hiddenReason === null) return null;
  return (
    <Band tone="danger" icon={EyeOff} text={t('detail.hidden')}>
      <Text variant="caption" color="danger">
        {need.hiddenReason}
      </Text>
    </Band>
  );
}
