import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PositionResult } from '../adapters/location';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/AuthContext';
import { getAccountStorageKey } from '../services/accountStorage';
import { readJson, writeJson } from '../services/jsonStorage';

/** declined: the provider chose their base over the device's position. */
type LocationState = PositionResult | { status: 'undetermined' | 'declined' };

export interface BrowseLocation {
  status: LocationState['status'] | undefined;
  point: { lat: number; lng: number } | undefined;
  isLocating: boolean;
  /** Prompts for the permission if necessary. */
  selectDevice: () => Promise<LocationState>;
  selectBase: () => void;
}

const locationKey = ['browseLocation'];

// Two decimals are about 1 km, as precise as a need's point. GPS jitter then changes no query key.
function roundPosition(position: PositionResult): PositionResult {
  if (position.status !== 'located') return position;
  const round = (degrees: number): number => Math.round(degrees * 100) / 100;
  return { status: 'located', lat: round(position.lat), lng: round(position.lng) };
}

/** The position is cached like a list, so Browse opens at once on the last known one. */
export function useBrowseLocation(): BrowseLocation {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const prefersBaseKey = getAccountStorageKey(useSession().user.id, 'prefersBase');

  const { data } = useQuery({
    queryKey: locationKey,
    queryFn: async (): Promise<LocationState> => {
      if (await readJson<boolean>(prefersBaseKey)) return { status: 'declined' };
      const permission = await location.getPermission();
      if (permission !== 'granted') return { status: permission };
      return roundPosition(await location.getPosition());
    },
  });

  const selection = useMutation({
    mutationFn: async (prefersBase: boolean): Promise<LocationState> => {
      await writeJson(prefersBaseKey, prefersBase);
      return prefersBase ? { status: 'declined' } : roundPosition(await location.getPosition());
    },
    onSuccess: async (state) => {
      await queryClient.cancelQueries({ queryKey: locationKey });
      queryClient.setQueryData(locationKey, state);
    },
  });

  return {
    status: data?.status,
    point: data?.status === 'located' ? { lat: data.lat, lng: data.lng } : undefined,
    isLocating: selection.isPending && !selection.variables,
    selectDevice: () => selection.mutateAsync(false),
    selectBase: () => selection.mutate(true),
  };
}
