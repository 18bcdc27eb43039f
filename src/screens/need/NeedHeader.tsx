import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import type { NeedDetail } from '../../hooks/useNeeds';
import { useNeedTitle } from '../../hooks/useNeedTitle';

interface NeedHeaderProps {
  need: NeedDetail;
  onOpenMenu: () => void;
}

export function NeedHeader({ need, onOpenMenu }: NeedHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const getNeedTitle = useNeedTitle();
  return (
    <StackHeader
      title={getNeedTitle(need)}
      subtitle={`${t(`category.${need.category}`)} · ${need.regionName}`}
      actions={<IconButton icon={Ellipsis} label={t('action.more')} onPress={onOpenMenu} />}
    />
  );
}
