import type { Page } from '@playwright/test';

import type { QuotedNeed } from './needs';
import type { Account } from './server';

export function getChatPath({ needId, provider }: QuotedNeed): string {
  return `/needs/${needId}/chat/${provider.id}`;
}

/** Sends a message as `sender` without loading the app. `blankPage` only lends its WebSocket. */
export async function sendMessage(
  blankPage: Page,
  { needId, provider }: QuotedNeed,
  sender: Account,
  body: string,
): Promise<void> {
  await blankPage.goto(`${sender.api.baseUrl}/health`);
  await blankPage.evaluate(
    ({ url, token, message }) =>
      new Promise<void>((resolve, reject) => {
        const socket = new WebSocket(url, ['bearer', token]);
        const payload = { ...message, clientMsgId: crypto.randomUUID() };
        socket.onopen = () => socket.send(JSON.stringify({ type: 'message.send', payload }));
        socket.onmessage = ({ data }) => {
          const { type } = JSON.parse(data);
          if (type === 'message.ack') resolve();
          if (type === 'message.refused') reject(new Error(data));
        };
        socket.onclose = () => reject(new Error('The socket closed before the ack'));
      }),
    {
      url: sender.api.socketUrl,
      token: sender.token,
      message: { needId, providerId: provider.id, body },
    },
  );
}
