import { useQuery, type QueryKey } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createFakeApi } from '../../test/fakeApi';
import type { FakeChatServer } from '../../test/fakeChatServer';
import { createChatServer, renderLiveScreen } from '../../test/renderLiveScreen';
import { renderWithProviders } from '../../test/renderScreen';
import { useConfig } from '../hooks/useConfig';
import type { ServerFrame } from '../services/live/socketClient';
import { LiveProvider } from './LiveProvider';

const needChanged: ServerFrame = { type: 'need.changed', payload: { needId: 'need-1' } };

let server: FakeChatServer;
let loadValue: jest.Mock<Promise<string>>;

/** Shows one query, whose value is 'new' from the moment that this resolves. */
async function renderQuery(queryKey: QueryKey, api = createFakeApi()): Promise<void> {
  server = createChatServer();
  loadValue = jest.fn(async () => 'old');
  function QueryScreen(): ReactElement {
    return <Text>{useQuery({ queryKey, queryFn: () => loadValue() }).data}</Text>;
  }
  await renderLiveScreen(QueryScreen, server, { api });
  await screen.findByText('old');
  loadValue.mockResolvedValue('new');
}

function ConfigReader(): null {
  useConfig();
  return null;
}

it.each<[QueryKey, ServerFrame]>([
  [['needs', 'detail', 'need-1'], needChanged],
  [['needs', 'mine'], needChanged],
  [['quotes', 'mine'], needChanged],
  [['notifications', 'list'], { type: 'notifications.changed', payload: {} }],
  [['me', 'verification'], { type: 'user.changed', payload: {} }],
  [['threads', 'list'], { type: 'resync', payload: {} }],
])('refetches %j after %j', async (queryKey, frame) => {
  await renderQuery(queryKey);

  server.sendFrame(frame);

  expect(await screen.findByText('new')).toBeOnTheScreen();
});

it('refetches a query that loaded before a late socket opened', async () => {
  const api = createFakeApi();
  server = createChatServer();
  server.acceptsConnections = false;
  const adapters = { createSocket: server.createSocket };
  await renderWithProviders(
    <LiveProvider>
      <ConfigReader />
    </LiveProvider>,
    { api, adapters },
  );
  await waitFor(() => expect(api.getRequests('get', '/config')).toHaveLength(1));

  server.acceptsConnections = true;

  await waitFor(() => expect(api.getRequests('get', '/config')).toHaveLength(2));
});

it('refetches after a reconnect', async () => {
  await renderQuery(['needs', 'mine']);

  server.closeSockets();

  expect(await screen.findByText('new')).toBeOnTheScreen();
});

it('refetches again when a change arrives during a request', async () => {
  await renderQuery(['needs', 'mine']);
  loadValue.mockImplementationOnce(() => {
    server.sendFrame(needChanged);
    return new Promise((resolve) => setTimeout(() => resolve('outdated')));
  });

  server.sendFrame(needChanged);

  expect(await screen.findByText('new')).toBeOnTheScreen();
});

it('signs out when the socket closes and HTTP confirms that the token is refused', async () => {
  const api = createFakeApi();
  await renderQuery(['needs', 'mine'], api);
  api.fail('get', '/me', { status: 401, code: 'unauthenticated' });

  server.closeSockets();

  await waitFor(() => expect(screen.queryByText(/old|new/)).not.toBeOnTheScreen());
});
