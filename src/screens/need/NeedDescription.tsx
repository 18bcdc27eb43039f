import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { NeedDetail } from '../../hooks/useNeeds';
import { NeedContent } from './NeedContent';

interface NeedDescriptionProps {
  need: NeedDetail;
  action?: ReactNode;
}

export function NeedDescription({ need, action }: NeedDescriptionProps): ReactElement {
  const { t } = useTranslation('needs');
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('detail.description')}
      </Text>
      <NeedContent need={need} />
      {action}
    </Card>
  );
}
