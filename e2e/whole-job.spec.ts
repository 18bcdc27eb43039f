import type { Page } from '@playwright/test';

import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';

const title = 'Replace a water heater';

async function postNeed(page: Page): Promise<void> {
  await pressButton(page, 'Post a request');
  await page.getByRole('radio', { name: 'Technical' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Description').fill('The 80 litre heater leaks and needs replacing.');
  await pressButton(page, 'Continue');
  await page.getByLabel('Address or town').fill('Δαιδάλου 12, Ηράκλειο');
  await pressButton(page, 'Find address');
  await expect(page.getByText('Heraklion, Crete')).toBeVisible();
  await pressButton(page, 'Continue');
  await page.getByLabel('What is the most you want to pay?').fill('300');
  await pressButton(page, 'Post request');
  await expect(page.getByText('Waiting for quotes')).toBeVisible();
}

async function quoteFromBrowse(page: Page, amount: string): Promise<void> {
  await pressButton(page, new RegExp(title));
  await pressButton(page, 'Make a quote');
  await page.getByLabel('Your price, VAT included').fill(amount);
  await pressButton(page, 'Send quote');
  await expect(page.getByRole('button', { name: 'Edit quote' })).toBeVisible();
}

async function publishReview(page: Page, stars: string, text: string): Promise<void> {
  await page.getByRole('radio', { name: stars }).click();
  await page.getByLabel('Your comment (optional)').fill(text);
  await pressButton(page, 'Publish review');
  await expect(page.getByText('Your review is published')).toBeVisible();
}

test('a client and three providers complete a job through the screens', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { page: clientPage } = await openApp(await server.createAccount(), '/my-needs');

  async function submitQuoteAs(displayName: string, amount: string): Promise<Page> {
    const provider = await server.createProvider({ displayName });
    const { page } = await openApp(provider, '/browse', { role: 'provider' });
    await quoteFromBrowse(page, amount);
    await expect(clientPage.getByText(displayName)).toBeVisible();
    return page;
  }

  await test.step('the client posts a need', () => postNeed(clientPage));

  const providerPage = await test.step('three providers quote', async () => {
    await (await submitQuoteAs('Anna Karali', '280')).close();
    await (await submitQuoteAs('Giorgos Manas', '245')).close();
    return submitQuoteAs('Nikos Pappas', '210');
  });

  await test.step('the client accepts the cheapest quote', async () => {
    await pressButton(clientPage, 'Accept €210 from Nikos Pappas');
    await pressButton(clientPage, 'Accept for €210');
    // The sheet shows the saving too, so it must have closed first.
    await expect(clientPage.getByRole('dialog')).toBeHidden();
    await expect(clientPage.getByText('30%', { exact: true })).toBeVisible();
  });

  await test.step('the provider marks the work done', async () => {
    await pressButton(providerPage, 'Mark as done');
    await pressButton(providerPage, 'Yes, it’s done');
  });

  await test.step('the client marks it received and pays', async () => {
    await pressButton(clientPage, 'Mark received');
    await pressButton(clientPage, 'Yes, continue to payment');
    await pressButton(clientPage, 'Pay €210.00');
    await pressButton(clientPage, 'Confirm payment');
    await expect(clientPage.getByRole('heading', { name: 'Payment complete' })).toBeVisible();
  });

  await test.step('both parties review', async () => {
    await pressButton(clientPage, 'Leave a review');
    await publishReview(clientPage, '5 stars', 'On time and tidy.');
    await pressButton(providerPage, 'Review the client');
    await publishReview(providerPage, '4 stars', 'Exactly as described.');
  });

  await expect(providerPage.getByText('On time and tidy.')).toBeVisible();
  await expect(clientPage.getByText('Exactly as described.')).toBeVisible();
  expect(await server.listCharges()).toMatchObject([{ amountCents: 21_000, status: 'succeeded' }]);
});
