import {
  onlineManager,
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useToast } from '../contexts/ToastContext';
import { ApiError, hasErrorCode } from '../services/apiError';
import { waitWithTimeout } from '../utils/waitWithTimeout';
import { useErrorMessage } from './useErrorMessage';

interface WriteMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Data>;
  /** Queries to refetch after a success, and after a 409, which means that they are outdated. */
  invalidates?: readonly QueryKey[];
  /** False if onSuccess caches all that the screen shows. A success then does not await the refetch. */
  awaitsRefetch?: boolean;
  onSuccess?: (data: Data, variables: Variables) => unknown;
  /** For one-tap actions. Forms and sheets show errorMessage themselves. */
  showsErrorToast?: boolean;
}

export type WriteMutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables> & {
  errorMessage: string | null;
};

// A refetch can pause or stall on a weak signal, and the write has already succeeded.
const refetchTimeoutMs = 2_000;

/** A mutation that fails at once while offline, and is never sent later by itself. */
export function useWriteMutation<Data, Variables = void>(
  options: WriteMutationOptions<Data, Variables>,
): WriteMutation<Data, Variables> {
  const {
    mutationFn,
    invalidates = [],
    awaitsRefetch = true,
    onSuccess,
    showsErrorToast = false,
  } = options;
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  // One key serves every attempt until one is known to have succeeded, so a double tap or a retry
  // after a lost response creates nothing twice, even if the form was edited in between.
  const idempotencyKey = useRef<string | null>(null);

  function refetchAffectedQueries(): Promise<void> {
    const refetches = invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey }));
    return waitWithTimeout(Promise.all(refetches), refetchTimeoutMs);
  }

  const mutation = useMutation({
    mutationFn: (variables: Variables) => {
      if (!onlineManager.isOnline()) {
        return Promise.reject(new ApiError({ code: 'offline' }));
      }
      idempotencyKey.current ??= randomUUID();
      return mutationFn(variables, idempotencyKey.current);
    },
    onSuccess: async (data, variables) => {
      await onSuccess?.(data, variables);
      const refetch = refetchAffectedQueries();
      if (awaitsRefetch) {
        await refetch;
      }
      idempotencyKey.current = null;
    },
    onError: async (error) => {
      if (showsErrorToast) {
        showToast(getErrorMessage(error), 'error');
      }
      if (hasErrorCode(error, 'idempotency_key_reused')) {
        idempotencyKey.current = null;
      }
      if (error instanceof ApiError && error.status === 409) {
        await refetchAffectedQueries();
      }
    },
  });

  return { ...mutation, errorMessage: mutation.error && getErrorMessage(mutation.error) };
}
