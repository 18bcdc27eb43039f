import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createQuotedNeed, postNeed } from './support/needs';

async function saveQuote(page: Page, amount: string): Promise<void> {
  await page.getByLabel('Your price, VAT included').fill(amount);
  await page.getByRole('button', { name: /^(Send|Update) quote$/ }).click();
}

/** A virtualised list recycles its rows, so their order in the DOM is not their order on screen. */
function listTextsFromTop(locator: Locator): Promise<string[]> {
  return locator.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent ?? ''),
  );
}

test('acceptance check 2: rejects a quote above the budget', async ({ server, openApp }) => {
  const needId = await postNeed(await server.createAccount(), { budgetCents: 30_000 });
  const provider = await server.createProvider();
  const { page } = await openApp(provider, `/needs/${needId}/quote`);

  await saveQuote(page, '350');

  await expect(page.getByText('Your price is above the client’s €300 budget.')).toBeVisible();
  expect((await provider.api.get('/me/quotes')).items).toEqual([]);
});

test('acceptance check 3: blocks the Quote Form while verification is pending', async ({
  server,
  openApp,
}) => {
  const needId = await postNeed(await server.createAccount());
  const provider = await server.createProvider({ provider: { verification: 'pending' } });
  const { page } = await openApp(provider, `/needs/${needId}`);

  await page.getByRole('button', { name: 'Make a quote' }).click();

  await expect(page.getByRole('heading', { name: 'Your verification is in review' })).toBeVisible();
  await expect(page.getByLabel('Your price, VAT included')).toHaveCount(0);
  await page.getByRole('button', { name: 'See verification' }).click();
  await expect(page).toHaveURL(/\/verification/);
});

test("two providers undercut each other while the client's screen follows", async ({
  server,
  openApp,
}) => {
  test.slow();
  const client = await server.createAccount();
  const needId = await postNeed(client);
  const nikos = await server.createProvider({ displayName: 'Nikos Pappas' });
  const maria = await server.createProvider({ displayName: 'Maria Sfakianaki' });
  const { page: clientPage } = await openApp(client, `/needs/${needId}`);
  const { page: nikosPage } = await openApp(nikos, `/needs/${needId}/quote`);
  const { page: mariaPage } = await openApp(maria, `/needs/${needId}/quote`);
  const listQuoteAuthors = (): Promise<string[]> =>
    listTextsFromTop(clientPage.getByText(/Nikos Pappas|Maria Sfakianaki/));

  await saveQuote(nikosPage, '250');
  await expect.poll(listQuoteAuthors).toEqual(['Nikos Pappas']);
  await expect(mariaPage.getByText('Lowest €250')).toBeVisible();

  await saveQuote(mariaPage, '230');
  await expect.poll(listQuoteAuthors).toEqual(['Maria Sfakianaki', 'Nikos Pappas']);
  await expect(nikosPage.getByText('Another quote is €20 lower than yours.')).toBeVisible();

  await nikosPage.getByRole('button', { name: 'Edit quote' }).click();
  await saveQuote(nikosPage, '215');
  await expect.poll(listQuoteAuthors).toEqual(['Nikos Pappas', 'Maria Sfakianaki']);
  await expect(mariaPage.getByText('Another quote is €15 lower than yours.')).toBeVisible();
});

test('withdraws a quote and offers to quote again', async ({ server, openApp }) => {
  const { provider, needId } = await createQuotedNeed(server);
  const { page } = await openApp(provider, `/needs/${needId}/quote`);

  await page.getByRole('button', { name: 'Withdraw quote' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Quote again' })).toBeVisible();
});

test('keeps a quote draft across a restart', async ({ server, openApp }) => {
  const needId = await postNeed(await server.createAccount());
  const { page } = await openApp(await server.createProvider(), `/needs/${needId}/quote`);
  await page.getByLabel('Your price, VAT included').fill('199,50');

  await page.reload();

  await expect(page.getByLabel('Your price, VAT included')).toHaveValue('199,50');
});
