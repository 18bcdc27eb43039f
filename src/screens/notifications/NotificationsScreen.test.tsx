import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { createNotification, threadKey } from '../../../test/chatFactories';
import { setOnline } from '../../../test/connectivity';
import { createFakeApi } from '../../../test/fakeApi';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { Notification, NotificationKind } from '../../hooks/useNotifications';
import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

function renderWithNotifications<Props>(
  Screen: ComponentType<Props>,
  items: Notification[],
): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/me/notifications', { items, nextCursor: null, unreadCount: items.length });
  api.on('post', '/me/notifications/read', undefined);
  return renderScreen(Screen, { api });
}

const findUnreadRow = (): ReturnType<typeof screen.findByRole> =>
  screen.findByRole('button', { name: /^Unread/ });

it.each<[NotificationKind, object]>([
  ['new_quote', { name: 'NeedDetail', params: { needId: threadKey.needId } }],
  ['outbid', { name: 'QuoteForm', params: { needId: threadKey.needId } }],
  ['verification_rejected', { name: 'Verification' }],
  ['account_suspended', { name: 'Help' }],
])('opens %s at %j', async (kind, expectedRoute) => {
  const { getCurrentRoute } = await renderWithNotifications(NotificationsScreen, [
    createNotification({ kind }),
  ]);

  await userEvent.press(await findUnreadRow());

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it('marks an opened notification as read', async () => {
  const notification = createNotification();
  const { api } = await renderWithNotifications(NotificationsScreen, [notification]);

  await userEvent.press(await findUnreadRow());

  await waitFor(() =>
    expect(api.getRequests('post', '/me/notifications/read')).toMatchObject([
      { body: { ids: [notification.id] } },
    ]),
  );
});

it('still opens a notification offline', async () => {
  const { getCurrentRoute } = await renderWithNotifications(NotificationsScreen, [
    createNotification(),
  ]);
  await findUnreadRow();
  setOnline(false);

  await userEvent.press(await findUnreadRow());

  expect(getCurrentRoute()?.name).toBe('NeedDetail');
});

it('marks all as read', async () => {
  const { api } = await renderWithNotifications(NotificationsScreen, [createNotification()]);

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() =>
    expect(api.getRequests('post', '/me/notifications/read')[0]?.body).toEqual({}),
  );
});

it("shows support's reason", async () => {
  await renderWithNotifications(NotificationsScreen, [
    createNotification({ kind: 'content_hidden', note: 'Spam' }),
  ]);

  expect(await screen.findByText('From support: Spam')).toBeOnTheScreen();
});

it('says when there are none', async () => {
  await renderWithNotifications(NotificationsScreen, []);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('opens from the bell, which names the unread count', async () => {
  const { getCurrentRoute } = await renderWithNotifications(NotificationBell, [
    createNotification(),
  ]);

  await userEvent.press(await screen.findByRole('button', { name: 'Notifications, 1 unread' }));

  expect(getCurrentRoute()?.name).toBe('Notifications');
});
