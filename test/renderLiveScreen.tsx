import { act, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { LiveProvider } from '../src/contexts/LiveProvider';
import { FakeChatServer } from './fakeChatServer';
import { renderScreen, type RenderResult } from './renderScreen';

export function createChatServer(): FakeChatServer {
  return new FakeChatServer((step) => setTimeout(() => act(step)));
}

/** Like renderScreen, with a socket to server that is open unless options.isOnline is false. */
export async function renderLiveScreen<Props extends object>(
  Screen: ComponentType<Props>,
  server: FakeChatServer,
  options: Parameters<typeof renderScreen>[1] = {},
): Promise<RenderResult> {
  function LiveScreen(props: Props): ReactElement {
    return (
      <LiveProvider>
        <Screen {...props} />
      </LiveProvider>
    );
  }
  const adapters = { ...options.adapters, createSocket: server.createSocket };
  const result = await renderScreen(LiveScreen, { ...options, adapters });
  if (options.isOnline !== false) await waitFor(() => expect(server.sockets.size).toBe(1));
  return result;
}
