import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';
import { useAuth } from '../contexts/AuthContext';
import { useToast } from '../contexts/ToastContext';
import type { Schemas } from '../services/apiTypes';
import { buyBoost, resumePurchases, type BoostOutcome } from '../services/boostPurchases';
import { useConfig } from './useConfig';
import { useIsOnline } from './useIsOnline';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type { BoostOutcome };
export type BoostOffer = Schemas['BoostOffer'];

const boostOfferKey = ['quotes', 'boostOffer'];
const keysChangedByBoost = [['needs'], ['quotes']];

/** A boost needs both the store's billing in this build and a verifier on the server. */
export function useIsBoostAvailable(): boolean {
  const { billing } = useAdapters();
  const config = useConfig().data;
  return billing.isAvailable && config?.capabilities.boost !== false;
}

export function useBoostOffer(): UseQueryResult<BoostOffer> {
  const api = useApi();
  return useQuery({
    queryKey: boostOfferKey,
    queryFn: ({ signal }) => api.get('/me/boost-offer', { signal }),
  });
}

export function useBuyBoost(quoteId: string): WriteMutation<BoostOutcome> {
  const api = useApi();
  const { billing, haptics } = useAdapters();
  return useWriteMutation({
    mutationFn: () => buyBoost(api, billing, quoteId),
    invalidates: keysChangedByBoost,
    onSuccess: (outcome) =>
      outcome === 'boosted' || outcome === 'credited'
        ? haptics.notifySuccess()
        : haptics.notifyError(),
  });
}

/** Completes purchases that the server has not confirmed, at launch and after a reconnect. */
export function useResumePurchases(): void {
  const { t } = useTranslation('payment');
  const api = useApi();
  const { billing } = useAdapters();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const userId = useAuth().session?.user.id;

  const resumeAndReport = useEffectEvent(async () => {
    if ((await resumePurchases(api, billing)) === 0) return;
    showToast(t('boost.resumed'));
    for (const queryKey of keysChangedByBoost) void queryClient.invalidateQueries({ queryKey });
  });

  useEffect(() => {
    if (isOnline && userId) void resumeAndReport();
  }, [isOnline, userId]);
}
