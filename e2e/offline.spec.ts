import { getChatPath, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { createQuotedNeed } from './support/needs';

test('opens a chat from the cache after a cold start offline', async ({
  server,
  openApp,
  page: blankPage,
}) => {
  const need = await createQuotedNeed(server);
  await sendMessage(blankPage, need, need.provider, 'Good morning');
  const { page, network } = await openApp(need.client, getChatPath(need));
  await page.waitForFunction(() => /clientMsgId/.test(JSON.stringify(localStorage)));
  await page.waitForFunction(() => /isLowestQuote/.test(JSON.stringify(localStorage)));

  await network.goOffline();
  await page.reload();

  await expect(page.getByText('Offline. Messages will send when you reconnect.')).toBeVisible();
  await expect(page.getByLabel(/^Good morning\. Received/)).toBeVisible();
});

test('blocks an acceptance offline and does not send it on reconnect', async ({
  server,
  openApp,
}) => {
  const { client, provider, needId, quoteId } = await createQuotedNeed(server);
  const { page, network } = await openApp(client, `/needs/${needId}`);
  await page.getByRole('button', { name: 'Accept €210 from Νίκος Παππάς' }).click();

  await network.goOffline();
  await page.getByRole('button', { name: 'Accept for €210' }).click();
  await expect(page.getByText(/^You are offline\. Nothing was sent/)).toBeVisible();
  const refetch = page.waitForResponse(`${server.url}/needs/${needId}`);
  await network.goOnline();
  await refetch;

  const { ownQuote } = await provider.api.get('/needs/{id}', { path: { id: needId } });
  expect(ownQuote).toMatchObject({ id: quoteId, status: 'active' });
});

test('queues a message offline in a chat that was never opened', async ({ server, openApp }) => {
  const { client } = await createQuotedNeed(server);
  const { page, network } = await openApp(client, '/messages');
  await expect(page.getByText('Quote of €210')).toBeVisible();
  await network.goOffline();

  await page.getByText('Quote of €210').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByLabel('You: Hello. Queued')).toBeVisible();
});
