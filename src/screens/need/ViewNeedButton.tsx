import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

/** Leaves a screen whose action the need does not allow. */
export function ViewNeedButton({ needId }: { needId: string }): ReactElement {
  const { t } = useTranslation('needs');
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('action.viewNeed')}
      onPress={() => navigation.dispatch(StackActions.popTo('NeedDetail', { needId }))}
    />
  );
}
