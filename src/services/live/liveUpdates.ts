import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { addMessage, applyReadReceipt, threadKeys } from './chatCache';
import { refreshQueries } from './queryRefresh';
import type { SocketEvent } from './socketClient';

/** The resources whose queries show something of a need. */
const needResources: unknown[] = ['needs', 'quotes', 'disputes', 'payments', 'providers'];

function isAffectedByNeed([resource, view, id]: QueryKey, needId: string): boolean {
  if (resource === 'needs' && view === 'detail') return id === needId;
  return needResources.includes(resource);
}

/** Brings the query cache up to date with one event of userId's socket. */
export function applySocketEvent(
  queryClient: QueryClient,
  userId: string,
  event: SocketEvent,
): void {
  switch (event.type) {
    case 'message.new':
      addMessage(queryClient, event.payload);
      break;
    case 'thread.read':
      applyReadReceipt(queryClient, event.payload);
      if (event.payload.readerId === userId) {
        refreshQueries(queryClient, { queryKey: threadKeys.list });
      }
      break;
    case 'need.changed': {
      const { needId } = event.payload;
      refreshQueries(queryClient, {
        predicate: ({ queryKey }) => isAffectedByNeed(queryKey, needId),
      });
      refreshQueries(queryClient, { queryKey: threadKeys.ofNeed(needId) });
      refreshQueries(queryClient, { queryKey: threadKeys.list });
      break;
    }
    case 'notifications.changed':
      refreshQueries(queryClient, { queryKey: ['notifications', 'list'] });
      // A need that was just posted is announced only by its notification.
      refreshQueries(queryClient, { queryKey: ['needs', 'browse'] });
      break;
    // Anything may have changed: while no socket was open, or with the user's rights.
    case 'connected':
    case 'resync':
    case 'user.changed':
      refreshQueries(queryClient);
      break;
  }
}
