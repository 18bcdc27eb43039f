import { createContext } from 'react';

import type { ChatQueue } from '../services/live/chatQueue';
import type { NeedWatcher } from '../services/live/needWatcher';
import type { SocketClient } from '../services/live/socketClient';
import { useRequiredContext } from './useRequiredContext';

export interface Live {
  socket: SocketClient;
  chatQueue: ChatQueue;
  needWatcher: NeedWatcher;
}

export const LiveContext = createContext<Live | null>(null);

export function useLive(): Live {
  return useRequiredContext(LiveContext, 'LiveContext');
}
