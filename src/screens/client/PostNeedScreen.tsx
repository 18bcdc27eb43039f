import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { categories } from '../../theme/categories';
import { NeedLoader } from '../need/NeedLoader';
import { PostNeedForm } from './PostNeedForm';
import { createBlankValues, createValuesFromNeed } from './useNeedForm';

export function PostNeedScreen({ route, navigation }: ScreenProps<'PostNeed'>): ReactElement {
  const { t } = useTranslation('needs');
  const { formatAmountInput } = useFormatters();
  const { category, repostNeedId } = route.params ?? {};
  const openNeed = (needId: string): void => navigation.replace('NeedDetail', { needId });

  if (repostNeedId === undefined) {
    // A link can carry any text as its category.
    const knownCategory = categories.find((name) => name === category);
    return (
      <PostNeedForm
        formId="postNeed"
        initialValues={createBlankValues(knownCategory)}
        hasDraft
        onPosted={openNeed}
      />
    );
  }
  return (
    <NeedLoader needId={repostNeedId} title={t('form.newTitle')}>
      {(need) => (
        <PostNeedForm
          formId={`repostNeed.${need.id}`}
          initialValues={createValuesFromNeed(need, formatAmountInput)}
          hasDraft={false}
          onPosted={openNeed}
        />
      )}
    </NeedLoader>
  );
}
