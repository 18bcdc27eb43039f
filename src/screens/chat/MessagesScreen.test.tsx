import { screen, userEvent } from '@testing-library/react-native';

import { createThread, threadKey } from '../../../test/chatFactories';
import { createUser } from '../../../test/factories';
import { createFakeApi } from '../../../test/fakeApi';
import { createChatServer, renderLiveScreen } from '../../../test/renderLiveScreen';
import type { RenderResult } from '../../../test/renderScreen';
import type { ThreadSummary } from '../../hooks/useThreads';
import { MessagesScreen } from './MessagesScreen';

const lastMessage = { senderId: threadKey.providerId, body: 'At ten?', isHidden: false };

function renderMessages(
  items: ThreadSummary[],
  server = createChatServer(),
): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/me/notifications', { items: [], nextCursor: null, unreadCount: 0 });
  api.on('get', '/me/threads', () => ({ items: [...items], nextCursor: null, unreadCount: 0 }));
  return renderLiveScreen(MessagesScreen, server, { api });
}

it('opens the chat of a thread', async () => {
  const { getCurrentRoute } = await renderMessages([createThread()]);

  await userEvent.press(await screen.findByRole('button', { name: /Nikos Pappas/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: threadKey });
});

it.each<[Partial<ThreadSummary>, RegExp]>([
  [{}, /Quote of €210/],
  [{ lastMessage, unreadCount: 2 }, /2 unread messages\. At ten\?/],
  [{ lastMessage: { ...lastMessage, senderId: createUser().id } }, /You: At ten\?/],
  [{ otherParty: { id: 'id', displayName: null, isDeleted: true } }, /^Deleted user/],
  [
    { otherParty: { id: 'id', displayName: null, isDeleted: false } },
    /^Replace water heater\. Client/,
  ],
])('describes a thread with %j as %s', async (fields, name) => {
  await renderMessages([createThread(fields)]);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('follows an incoming message', async () => {
  const server = createChatServer();
  const items = [createThread()];
  await renderMessages(items, server);
  await screen.findByText('Quote of €210');

  items[0] = createThread({ lastMessage });
  server.deliverMessage(lastMessage.body);

  expect(await screen.findByText('At ten?')).toBeOnTheScreen();
});

it('leads a client without threads to the request form', async () => {
  const { getCurrentRoute } = await renderMessages([]);

  await userEvent.press(await screen.findByRole('button', { name: 'Post a request' }));

  expect(getCurrentRoute()?.name).toBe('PostNeed');
});
