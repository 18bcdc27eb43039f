import type { Page } from '@playwright/test';

import { pressButton } from './support/buttons';
import { expect, test, type App } from './support/fixtures';
import { createAwardedNeed, createQuotedNeed, postNeed } from './support/needs';

const amountLabel = 'Your price, VAT included';

/** Lets one POST reach the server, and drops its response. */
async function dropNextResponse(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

async function enterQuote({ page }: App, amount: string): Promise<void> {
  await pressButton(page, 'Make a quote');
  await page.getByLabel(amountLabel).fill(amount);
}

test('keeps a quote written offline as a draft', async ({ server, openApp }) => {
  const needId = await postNeed(await server.createAccount());
  const app = await openApp(await server.createProvider(), `/needs/${needId}`);
  const { page, network } = app;
  await enterQuote(app, '240');
  await network.goOffline();

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep as draft');
  await pressButton(page, 'Make a quote');

  await expect(page.getByLabel(amountLabel)).toHaveValue('240');
});

test('shows a sent quote when the signal drops before the refetch', async ({ server, openApp }) => {
  const needId = await postNeed(await server.createAccount());
  const app = await openApp(await server.createProvider(), `/needs/${needId}`);
  await enterQuote(app, '240');
  await app.network.stallRequests(new RegExp(`${needId}$`));

  await pressButton(app.page, 'Send quote');

  await expect(app.page.getByRole('button', { name: 'Edit quote' })).toBeVisible();
});

test('shows the work as done when the response was lost', async ({ server, openApp }) => {
  const { provider, needId } = await createAwardedNeed(server);
  const { page } = await openApp(provider, `/needs/${needId}`);
  await pressButton(page, 'Mark as done');
  await dropNextResponse(page, /mark-done$/);

  await pressButton(page, 'Yes, it’s done');

  await expect(page.getByText(/^Waiting for the client to confirm/)).toBeVisible();
});

test('confirms a quote whose response was lost', async ({ server, openApp }) => {
  const needId = await postNeed(await server.createAccount());
  const app = await openApp(await server.createProvider(), `/needs/${needId}`);
  await enterQuote(app, '240');
  await dropNextResponse(app.page, /quotes$/);

  await pressButton(app.page, 'Send quote');

  await expect(app.page.getByText('Quote sent')).toBeVisible();
});

test('keeps an edit made before a lost quote is confirmed', async ({ server, openApp }) => {
  const needId = await postNeed(await server.createAccount());
  const app = await openApp(await server.createProvider(), `/needs/${needId}`);
  const { page, network } = app;
  await enterQuote(app, '240');
  await network.stallRequests(new RegExp(`${needId}$`));
  await dropNextResponse(page, /quotes$/);
  await pressButton(page, 'Send quote');
  await expect(page.getByText(/^We got no answer/)).toBeVisible();

  await page.getByLabel(amountLabel).fill('230');
  await network.goOnline();

  await expect(page.getByRole('button', { name: 'Update quote' })).toBeVisible();
  await expect(page.getByLabel(amountLabel)).toHaveValue('230');
});

test('invites the first message offline in a chat without any', async ({ server, openApp }) => {
  const { provider } = await createQuotedNeed(server);
  const { page, network } = await openApp(provider, '/messages');
  await expect(page.getByText('Quote of €210')).toBeVisible();
  await network.goOffline();

  await page.getByText('Quote of €210').click();

  await expect(page.getByText('Start the conversation')).toBeVisible();
});
