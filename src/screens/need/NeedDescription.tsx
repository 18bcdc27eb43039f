import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { NeedDetail } from '../../hooks/useNeeds';
import { NeedContent } from './NeedContent';

export function NeedDescription({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('detail.description')}
      </Text>
      <NeedContent need={need} />
    </Card>
  );
}
