import { useTranslation } from 'react-i18next';

import type { BrowseLocation } from '../../hooks/useBrowseLocation';

/** Returns a function that says why the device's position is missing, if something went wrong. */
export function useLocationProblem(): (status: BrowseLocation['status']) => string | null {
  const { t } = useTranslation('provider');
  return (status) => {
    switch (status) {
      case 'denied':
      case 'blocked':
        return t('area.denied');
      case 'disabled':
      case 'timeout':
      case 'failed':
        return t('area.unavailable');
      default:
        return null;
    }
  };
}
