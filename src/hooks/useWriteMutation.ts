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
import { ApiError, isRefusal } from '../services/apiError';
import { useErrorMessage } from './useErrorMessage';

interface WriteMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Data>;
  /** Queries to refetch after a success, and after a 409, which means that they are outdated. */
  invalidates?: readonly QueryKey[];
  onSuccess?: (data: Data, variables: Variables) => unknown;
  /** For one-tap actions. Forms and sheets show errorMessage themselves. */
  showsErrorToast?: boolean;
}

export type WriteMutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables> & {
  errorMessage: string | null;
};

interface Submission {
  serializedVariables: string;
  idempotencyKey: string;
}

/** A mutation that fails at once while offline, and is never sent later by itself. */
export function useWriteMutation<Data, Variables = void>(
  options: WriteMutationOptions<Data, Variables>,
): WriteMutation<Data, Variables> {
  const { mutationFn, invalidates = [], onSuccess, showsErrorToast = false } = options;
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  // Kept until the server gives a verdict, so a double tap or a retry after a lost response
  // repeats the key and creates nothing twice.
  const unsettledSubmission = useRef<Submission | null>(null);

  function getIdempotencyKey(variables: Variables): string {
    const serializedVariables = JSON.stringify([variables]);
    if (unsettledSubmission.current?.serializedVariables !== serializedVariables) {
      unsettledSubmission.current = { serializedVariables, idempotencyKey: randomUUID() };
    }
    return unsettledSubmission.current.idempotencyKey;
  }

  async function invalidateQueries(): Promise<void> {
    await Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  const mutation = useMutation({
    mutationFn: (variables: Variables) =>
      onlineManager.isOnline()
        ? mutationFn(variables, getIdempotencyKey(variables))
        : Promise.reject(new ApiError({ code: 'offline' })),
    onSuccess: async (data, variables) => {
      await onSuccess?.(data, variables);
      await invalidateQueries();
      unsettledSubmission.current = null;
    },
    onError: async (error) => {
      if (showsErrorToast) {
        showToast(getErrorMessage(error), 'error');
      }
      if (isRefusal(error)) {
        unsettledSubmission.current = null;
        if (error.status === 409) {
          await invalidateQueries();
        }
      }
    },
  });

  return { ...mutation, errorMessage: mutation.error && getErrorMessage(mutation.error) };
}
