import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createThread, threadKey } from '../../../test/chatFactories';
import { setOnline } from '../../../test/connectivity';
import { createFakeApi } from '../../../test/fakeApi';
import type { FakeChatServer } from '../../../test/fakeChatServer';
import { createChatServer, renderLiveScreen } from '../../../test/renderLiveScreen';
import type { RenderResult } from '../../../test/renderScreen';
import * as textModule from '../../components/Text';
import type { Thread } from '../../hooks/useThreads';
import { ChatScreen } from './ChatScreen';

const historyPath = '/needs/{id}/threads/{providerId}/messages';

let server: FakeChatServer;

beforeEach(() => {
  server = createChatServer();
});

afterEach(() => jest.restoreAllMocks());

async function renderChat(thread: Partial<Thread> = {}, pageSize = 50): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/needs/{id}/threads/{providerId}', createThread(thread));
  api.on('get', historyPath, ({ query }) =>
    server.getPage(query.cursor as string | undefined, pageSize),
  );
  const result = await renderLiveScreen(ChatScreen, server, {
    name: 'Chat',
    params: threadKey,
    api,
  });
  await screen.findByText('Replace water heater');
  return result;
}

function typeMessage(body: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), body);
}

async function sendMessage(body: string): Promise<void> {
  typeMessage(body);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function openFailedMessage(): Promise<void> {
  server.getFault = jest.fn().mockReturnValueOnce({ code: 'chat_closed' });
  await renderChat();
  await sendMessage('Hello');
  await userEvent.press(await screen.findByRole('button', { name: 'You: Hello. Not sent' }));
}

/** Returns a function that counts the renders of the stored message `body`. */
async function renderChatWithRenderCounter(body: string): Promise<() => number> {
  const renderText = jest.spyOn(textModule, 'Text');
  server.storeMessage(body);
  await renderChat();
  await screen.findByText(body);
  return () => renderText.mock.calls.filter(([{ children }]) => children === body).length;
}

describe('the top of the chat', () => {
  it('shows the quote, which opens the need', async () => {
    const { getCurrentRoute } = await renderChat();

    await userEvent.press(screen.getByText('€210'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'NeedDetail',
      params: { needId: threadKey.needId },
    });
  });

  it('shows the visit', async () => {
    await renderChat({ visit: { scheduledAt: '2030-05-02T07:00:00Z', isConfirmed: true } });

    expect(screen.getByText('Visit: 2 May 2030, 10:00')).toBeOnTheScreen();
  });

  it('blocks the other party from the menu', async () => {
    const { api } = await renderChat();
    api.on('put', '/me/blocks/{userId}', undefined);

    await userEvent.press(screen.getByRole('button', { name: /More/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Block' }));
    await userEvent.press(await screen.findByRole('button', { name: /^Block/ }));

    await waitFor(() => expect(api.getRequests('put', '/me/blocks/{userId}')).toHaveLength(1));
  });
});

describe('sending', () => {
  it('marks a trimmed message as sent', async () => {
    await renderChat();

    await sendMessage(' Hello ');

    expect(await screen.findByLabelText(/^You: Hello\. Sent at [\d:]+$/)).toBeOnTheScreen();
  });

  it('empties the composer after sending', async () => {
    await renderChat();

    await sendMessage('Hello');

    await screen.findByLabelText(/Sent at/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('marks a message as read after its receipt', async () => {
    await renderChat();
    await sendMessage('Hello');
    await screen.findByLabelText(/Sent at/);

    const readAt = new Date().toISOString();
    const payload = { ...threadKey, readerId: threadKey.providerId, sequence: 1, readAt };
    server.sendFrame({ type: 'thread.read', payload });

    expect(await screen.findByLabelText(/^You: Hello.* and read$/)).toBeOnTheScreen();
  });

  it('queues a message offline and delivers it once on reconnect', async () => {
    await renderChat();
    setOnline(false);
    await sendMessage('Hello');
    expect(screen.getByLabelText('You: Hello. Queued')).toBeOnTheScreen();

    setOnline(true);

    await screen.findByLabelText(/^You: Hello\. Sent/);
    expect(server.listBodies()).toEqual(['Hello']);
  });

  it('sends a failed message again on retry', async () => {
    await openFailedMessage();

    await userEvent.press(screen.getByRole('button', { name: /Retry|Try again/ }));

    expect(await screen.findByLabelText(/^You: Hello\. Sent/)).toBeOnTheScreen();
  });

  it('removes a failed message', async () => {
    await openFailedMessage();

    await userEvent.press(screen.getByRole('button', { name: 'Remove message' }));

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('explains why a long message cannot be sent', async () => {
    await renderChat();

    typeMessage('a'.repeat(2001));

    expect(screen.getByText('A message can have up to 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps unsent text when the chat is opened again', async () => {
    const { unmount } = await renderChat();
    typeMessage('Half a thought');
    unmount();

    await renderChat();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('replaces the composer with the reason in a closed chat', async () => {
    await renderChat({ sendRefusal: 'chat_closed' });

    expect(screen.getByText('You can no longer send messages in this chat.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('receiving', () => {
  it('shows an incoming message as plain text', async () => {
    await renderChat();

    server.deliverMessage('<script>{{name}}');

    expect(await screen.findByText('<script>{{name}}')).toBeOnTheScreen();
  });

  it('reports an incoming message as read', async () => {
    await renderChat();

    server.deliverMessage('Good morning');

    const expectedFrame = { type: 'message.read', payload: { ...threadKey, sequence: 1 } };
    await waitFor(() => expect(server.receivedFrames).toContainEqual(expectedFrame));
  });

  it('shows what the other party wrote during a reconnect', async () => {
    await renderChat();

    server.closeSockets();
    server.deliverMessage('Missed');

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  it('fetches a message whose event was lost when the next one arrives', async () => {
    await renderChat();
    server.deliverMessage('First');
    await screen.findByText('First');

    server.storeMessage('Lost');
    server.deliverMessage('Third');

    expect(await screen.findByText('Lost')).toBeOnTheScreen();
  });

  it('reports a received message', async () => {
    const { id } = server.storeMessage('Pay me in cash');
    const { getCurrentRoute } = await renderChat();

    await userEvent.longPress(await screen.findByRole('button', { name: /Pay me in cash/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Report this message' }));

    const params = { targetType: 'message', targetId: id };
    await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Report', params }));
  });
});

describe('the history', () => {
  it('separates days', async () => {
    server.storeMessage('Earlier', { sentAt: subDays(new Date(), 1).toISOString() });
    server.storeMessage('Later');
    server.storeMessage('Latest');

    await renderChat();

    expect(await screen.findAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  });

  it('says that support removed a hidden message', async () => {
    server.storeMessage('', { isHidden: true });

    await renderChat();

    expect(await screen.findByText('Support removed this message.')).toBeOnTheScreen();
  });

  it('loads older messages at the top', async () => {
    for (const body of ['Oldest', 'Middle', 'Newest']) server.storeMessage(body);
    await renderChat({}, 2);

    fireEvent(await screen.findByLabelText('Message history'), 'endReached');

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });

  it('mounts only the newest of 5,000 messages', async () => {
    for (let index = 1; index <= 5000; index += 1) server.storeMessage(`Text ${index}`);

    await renderChat({}, 5000);

    await screen.findByText('Text 5000');
    expect(screen.getAllByText(/^Text \d+$/).length).toBeLessThan(50);
  });

  it('renders no bubble again for a keystroke', async () => {
    const countRenders = await renderChatWithRenderCounter('Earlier');

    typeMessage('H');

    expect(countRenders()).toBe(1);
  });

  it('renders no earlier bubble again for an incoming message', async () => {
    const countRenders = await renderChatWithRenderCounter('Earlier');

    server.deliverMessage('Later');
    await screen.findByText('Later');

    expect(countRenders()).toBe(1);
  });
});
