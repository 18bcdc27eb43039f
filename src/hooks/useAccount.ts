import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';
import { useAuth } from '../contexts/AuthContext';
import { useToast } from '../contexts/ToastContext';
import type { Schemas } from '../services/apiTypes';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export type DeletionStatus = Schemas['DeletionStatus'];

const deletionStatusKey = ['me', 'deletion'] as const;

export function useDeletionStatus(): UseQueryResult<DeletionStatus> {
  const api = useApi();
  return useQuery({
    queryKey: deletionStatusKey,
    queryFn: ({ signal }) => api.get('/me/deletion-request', { signal }),
    staleTime: 0,
  });
}

export function useRequestDeletion(): WriteMutation<DeletionStatus> {
  const { t } = useTranslation('account');
  const api = useApi();
  const queryClient = useQueryClient();
  const { clearSession } = useAuth();
  const showToast = useToast();
  return useWriteMutation({
    mutationFn: () => api.post('/me/deletion-request'),
    onSuccess: async ({ status }) => {
      if (status === 'erased') {
        await clearSession();
        showToast(t('deletion.erased'));
      } else {
        // The request changed the user, their needs, quotes and reviews.
        await queryClient.invalidateQueries();
      }
    },
  });
}

export function useExportData(): WriteMutation<void> {
  const api = useApi();
  const { shareJsonFile } = useAdapters();
  return useWriteMutation({
    mutationFn: async () => shareJsonFile('timio-data.json', await api.get('/me/export')),
    showsErrorToast: true,
  });
}
