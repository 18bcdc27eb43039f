import { useTranslation } from 'react-i18next';

import type { Category } from '../theme/categories';

/** The title of an erased or hidden need is blank, so its category names it. */
export function useNeedTitle(): (need: { title: string; category: Category }) => string {
  const { t } = useTranslation('common');
  return ({ title, category }) => title || t(`categoryFull.${category}`);
}
