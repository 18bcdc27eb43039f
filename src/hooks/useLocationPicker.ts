import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PositionResult } from '../adapters/location';
import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';
import { limits } from '../services/generated/limits';
import { countCodePoints } from '../utils/text';
import { useErrorMessage } from './useErrorMessage';
import { useWriteMutation } from './useWriteMutation';

export interface PickedLocation {
  lat: number;
  lng: number;
  regionName: string;
  areaName?: string;
  /** What the user typed. Absent for a device position. */
  addressText?: string;
}

type PositionFailure = Exclude<PositionResult['status'], 'located'>;

interface LocationPickerOptions {
  value: PickedLocation | null;
  onChange: (value: PickedLocation | null) => void;
}

export interface LocationPicker {
  value: PickedLocation | null;
  /** Other towns that match the typed address. */
  alternatives: PickedLocation[];
  selectLocation: (location: PickedLocation) => void;
  clearLocation: () => void;

  query: string;
  setQuery: (query: string) => void;
  resolveQuery: () => void;
  isResolving: boolean;
  queryError: string | null;

  /** Explains the permission first, unless the system will not prompt. */
  requestPosition: () => void;
  isExplaining: boolean;
  confirmExplanation: () => void;
  closeExplanation: () => void;
  isLocating: boolean;
  positionError: string | null;
  needsSettings: boolean;
}

export function formatLocationName({ regionName, areaName }: PickedLocation): string {
  return [regionName, areaName].filter(Boolean).join(', ');
}

export function useLocationPicker({ value, onChange }: LocationPickerOptions): LocationPicker {
  const { t } = useTranslation('location');
  const api = useApi();
  const { location } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const [query, setQuery] = useState('');
  const [queryError, setQueryError] = useState<string | null>(null);
  const [matches, setMatches] = useState<PickedLocation[]>([]);
  const [isExplaining, setIsExplaining] = useState(false);
  const [isReadingPosition, setIsReadingPosition] = useState(false);
  const [positionFailure, setPositionFailure] = useState<PositionFailure | null>(null);
  // A position can take many seconds, and must not replace an address that was found meanwhile.
  const isPositionSuperseded = useRef(false);

  const resolveAddress = useWriteMutation({
    mutationFn: (text: string) => api.post('/geo/resolve', { body: { query: text } }),
    onSuccess: ({ alternatives, ...bestMatch }, addressText) => {
      // A maps app would read the typed text as the best match, so an alternative adds its area.
      const otherMatches = alternatives.map((match) => ({
        ...match,
        addressText: `${addressText}, ${match.areaName}`,
      }));
      isPositionSuperseded.current = true;
      setMatches([{ ...bestMatch, addressText }, ...otherMatches]);
      onChange({ ...bestMatch, addressText });
    },
  });
  const resolvePosition = useWriteMutation({
    mutationFn: (body: { lat: number; lng: number }) => api.post('/geo/reverse', { body }),
    onSuccess: (position) => {
      if (!isPositionSuperseded.current) onChange(position);
    },
  });

  function resolveQuery(): void {
    const { min, max } = limits.addressLength;
    const length = countCodePoints(query);
    if (length < min || length > max) {
      setQueryError(length < min ? t('addressRequired') : t('addressTooLong', { max }));
      return;
    }
    setQueryError(null);
    resolveAddress.mutate(query.trim(), {
      onError: (error) => setQueryError(getErrorMessage(error)),
    });
  }

  async function readPosition(): Promise<void> {
    isPositionSuperseded.current = false;
    setIsExplaining(false);
    setPositionFailure(null);
    resolvePosition.reset();
    setIsReadingPosition(true);
    const result = await location.getPosition();
    setIsReadingPosition(false);
    if (result.status === 'located') resolvePosition.mutate({ lat: result.lat, lng: result.lng });
    else setPositionFailure(result.status);
  }

  async function requestPosition(): Promise<void> {
    if ((await location.getPermission()) === 'undetermined') setIsExplaining(true);
    else await readPosition();
  }

  return {
    value,
    alternatives: matches.filter(({ lat, lng }) => lat !== value?.lat || lng !== value.lng),
    selectLocation: onChange,
    clearLocation: () => {
      setQuery(value?.addressText ?? '');
      setMatches([]);
      onChange(null);
    },
    query,
    setQuery: (text) => {
      setQuery(text);
      setQueryError(null);
    },
    resolveQuery,
    isResolving: resolveAddress.isPending,
    queryError,
    requestPosition: () => void requestPosition(),
    isExplaining,
    confirmExplanation: () => void readPosition(),
    closeExplanation: () => setIsExplaining(false),
    isLocating: isReadingPosition || resolvePosition.isPending,
    positionError: positionFailure ? t(`failure.${positionFailure}`) : resolvePosition.errorMessage,
    needsSettings: positionFailure === 'blocked',
  };
}
