import { useAdapters } from '../contexts/AdaptersContext';
import { useApi } from '../contexts/ApiContext';
import { useAuth } from '../contexts/AuthContext';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

/** Signs in with Google. A cancelled prompt succeeds without starting a session. */
export function useSignIn(): WriteMutation<void> {
  const api = useApi();
  const { googleSignIn } = useAdapters();
  const { startSession } = useAuth();

  return useWriteMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken !== null) {
        await startSession(await api.post('/auth/google', { body: { idToken } }));
      }
    },
  });
}
