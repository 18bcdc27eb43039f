import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../contexts/ApiContext';
import type { Schemas } from '../services/apiTypes';

export interface PriceGuideArea {
  category: Schemas['Category'];
  lat: number;
  lng: number;
}

export function usePriceGuide({
  category,
  lat,
  lng,
}: PriceGuideArea): UseQueryResult<Schemas['PriceGuide']> {
  const api = useApi();
  const query = { category, lat, lng };
  return useQuery({
    queryKey: ['priceGuide', query],
    queryFn: ({ signal }) => api.get('/price-guide', { query, signal }),
    meta: { isPersisted: false },
  });
}
