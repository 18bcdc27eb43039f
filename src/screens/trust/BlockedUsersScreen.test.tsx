import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';

function renderBlockedUser(displayName: string | null): Promise<RenderResult> {
  const api = createFakeApi();
  const block = { userId: 'user-2', displayName, createdAt: '2026-01-10T10:00:00.000Z' };
  api.on('get', '/me/blocks', { items: [block], nextCursor: null });
  api.on('delete', '/me/blocks/{userId}', () => {
    api.on('get', '/me/blocks', { items: [], nextCursor: null });
    return undefined;
  });
  return renderScreen(BlockedUsersScreen, { name: 'BlockedUsers', api });
}

it('removes an unblocked user from the list', async () => {
  await renderBlockedUser('Nikos Pappas');

  await pressButton('Unblock Nikos Pappas');

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

it('lists a client whose name the provider never saw', async () => {
  await renderBlockedUser(null);

  expect(await screen.findByText('Client')).toBeOnTheScreen();
});
