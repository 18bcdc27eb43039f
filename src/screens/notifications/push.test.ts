import { act, waitFor } from '@testing-library/react-native';

import { createThread, threadKey } from '../../../test/chatFactories';
import { setOnline } from '../../../test/connectivity';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { createFakeApi } from '../../../test/fakeApi';
import { renderHookWithProviders } from '../../../test/renderScreen';
import type { Push } from '../../adapters/push';
import { usePushRegistration } from '../../hooks/usePush';
import { usePushTaps } from './usePushTaps';

const { needId } = threadKey;

it('registers the device token when pushes are allowed', async () => {
  const api = createFakeApi();
  api.on('put', '/me/push-token', undefined);
  const push: Push = {
    ...createFakeAdapters().push,
    getPermission: async () => 'granted',
    getToken: async () => 'device-token',
  };

  await renderHookWithProviders(usePushRegistration, { api, adapters: { push } });

  await waitFor(() =>
    expect(api.getRequests('put', '/me/push-token')).toMatchObject([
      { body: { token: 'device-token' } },
    ]),
  );
});

it.each([
  [
    { kind: 'quote_won', needId },
    { name: 'NeedDetail', params: { needId } },
  ],
  [
    { kind: 'message', needId },
    { name: 'Chat', params: threadKey },
  ],
  [
    { kind: 'message', needId: 'unlisted' },
    { name: 'Home', params: { screen: 'Messages' } },
  ],
  [{ kind: 'from_a_newer_server' }, { name: 'Notifications' }],
])('opens a tapped push %j at %j', async (data, expectedRoute) => {
  const api = createFakeApi();
  api.on('get', '/me/threads', { items: [createThread()], nextCursor: null, unreadCount: 1 });
  const { adapters, getCurrentRoute } = await renderHookWithProviders(usePushTaps, { api });
  const reportTap = jest.mocked(adapters.push.subscribeToTaps).mock.lastCall?.[0];

  act(() => reportTap?.(data));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
});

it('opens a tapped message push from the cached threads while offline', async () => {
  const api = createFakeApi();
  api.on('get', '/me/threads', { items: [createThread()], nextCursor: null, unreadCount: 1 });
  const { adapters, getCurrentRoute } = await renderHookWithProviders(usePushTaps, { api });
  await waitFor(() => expect(api.getRequests('get', '/me/threads')).toHaveLength(1));
  const reportTap = jest.mocked(adapters.push.subscribeToTaps).mock.lastCall?.[0];
  setOnline(false);

  act(() => reportTap?.({ kind: 'message', needId }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: threadKey }));
});
