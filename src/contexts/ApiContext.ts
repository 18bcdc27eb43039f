import { createContext } from 'react';

import type { ApiClient } from '../services/apiClient';
import { useRequiredContext } from './useRequiredContext';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the API client, which carries the current session's token. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
