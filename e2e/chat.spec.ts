import type { Page } from '@playwright/test';

import { getChatPath, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { createQuotedNeed, type QuotedNeed } from './support/needs';

async function typeAndSend(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
}

async function listStoredBodies({ needId, provider }: QuotedNeed): Promise<string[]> {
  const { items } = await provider.api.get('/needs/{id}/threads/{providerId}/messages', {
    path: { id: needId, providerId: provider.id },
  });
  return items.map(({ body }) => body).reverse();
}

test('acceptance check 11: delivers a message sent offline once', async ({ server, openApp }) => {
  const need = await createQuotedNeed(server);
  const provider = await openApp(need.provider, getChatPath(need));
  const client = await openApp(need.client, getChatPath(need));
  await expect(client.page.getByText('Start the conversation')).toBeVisible();

  await client.network.goOffline();
  await typeAndSend(client.page, 'I will be home');
  await expect(client.page.getByLabel('You: I will be home. Queued')).toBeVisible();
  await client.network.goOnline();

  await expect(provider.page.getByLabel(/^I will be home\. Received/)).toHaveCount(1);
  await expect(client.page.getByLabel(/^You: I will be home.* and read$/)).toHaveCount(1);
  expect(await listStoredBodies(need)).toEqual(['I will be home']);
});

test('delivers three queued messages in order after a restart', async ({ server, openApp }) => {
  const need = await createQuotedNeed(server);
  const { page, network } = await openApp(need.client, getChatPath(need));
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await network.goOffline();
  for (const body of ['One', 'Two', 'Three']) await typeAndSend(page, body);

  await page.reload();
  await network.goOnline();

  await expect(page.getByLabel(/^You: Three\. Sent/)).toBeVisible();
  expect(await listStoredBodies(need)).toEqual(['One', 'Two', 'Three']);
});

test('shows what the other party wrote during a reconnect', async ({
  server,
  openApp,
  page: blankPage,
}) => {
  const need = await createQuotedNeed(server);
  const { page, network } = await openApp(need.client, getChatPath(need));
  await expect(page.getByText('Start the conversation')).toBeVisible();

  await network.goOffline();
  await sendMessage(blankPage, need, need.provider, 'Is ten fine?');
  await network.goOnline();

  await expect(page.getByLabel(/^Is ten fine\?\. Received/)).toBeVisible();
});

test('counts a new message as unread until its chat is opened', async ({
  server,
  openApp,
  page: blankPage,
}) => {
  const need = await createQuotedNeed(server);
  const { page } = await openApp(need.client, '/messages');
  await expect(page.getByText('Quote of €210')).toBeVisible();

  await sendMessage(blankPage, need, need.provider, 'Good morning');
  await page.getByRole('button', { name: /1 unread message\. Good morning/ }).click();
  await expect(page.getByLabel(/^Good morning\. Received/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /θερμοσίφωνα\. Good morning/ })).toBeVisible();
});
