import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { currentUserKey } from '../hooks/useCurrentUser';
import { useIsOnline } from '../hooks/useIsOnline';
import { addMessage } from '../services/live/chatCache';
import { ChatQueue } from '../services/live/chatQueue';
import { LaunchGate, launchGateTimeoutMs } from '../services/live/launchGate';
import { applySocketEvent } from '../services/live/liveUpdates';
import { NeedWatcher } from '../services/live/needWatcher';
import { refreshQueries } from '../services/live/queryRefresh';
import { SocketClient } from '../services/live/socketClient';
import { useAdapters } from './AdaptersContext';
import { ApiContext, useApi } from './ApiContext';
import { useSession } from './AuthContext';
import { LiveContext, type Live } from './LiveContext';

/** Holds the signed-in user's socket and chat queue, and keeps the query cache current. */
export function LiveProvider({ children }: { children: ReactNode }): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const { createSocket } = useAdapters();
  const { token, user } = useSession();
  const isOnline = useIsOnline();

  const launchGate = useMemo(() => new LaunchGate(api), [api]);

  const live = useMemo<Live>(() => {
    // The API client signs out on a 401, and goes offline when the server does not answer.
    const checkSession = (): void => void api.get('/me').catch(() => undefined);
    const socket = new SocketClient(() => createSocket(api.socketUrl, token), checkSession);
    return {
      socket,
      chatQueue: new ChatQueue(user.id, socket, (message) => addMessage(queryClient, message)),
      needWatcher: new NeedWatcher(socket),
    };
  }, [api, createSocket, queryClient, token, user.id]);

  useEffect(() => live.chatQueue.start(), [live]);

  useEffect(() => {
    const timer = setTimeout(() => launchGate.open(), launchGateTimeoutMs);
    return () => clearTimeout(timer);
  }, [launchGate]);

  useEffect(
    () =>
      live.socket.subscribe((event) => {
        if (event.type === 'connected' && !launchGate.isOpen) {
          launchGate.open();
          // The user is read above this provider, outside the gate.
          refreshQueries(queryClient, { queryKey: currentUserKey, exact: true });
        } else {
          applySocketEvent(queryClient, user.id, event);
        }
      }),
    [launchGate, live, queryClient, user.id],
  );

  useEffect(() => {
    if (!isOnline) return undefined;
    live.socket.start();
    // A socket can lose its connection in the background without a close event.
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) live.socket.start();
    });
    return () => {
      unsubscribe();
      live.socket.stop();
    };
  }, [live, isOnline]);

  return (
    <LiveContext value={live}>
      <ApiContext value={launchGate.api}>{children}</ApiContext>
    </LiveContext>
  );
}
