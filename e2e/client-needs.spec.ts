import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createAwardedNeed, createQuotedNeed, submitQuote } from './support/needs';
import type { Account } from './support/server';

async function describeWork(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Technical' }).click();
  await page.getByLabel('Title').fill('Replace a water heater');
  await page.getByLabel('Description').fill('The 80 litre heater leaks and needs replacing.');
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function postWithBudget(page: Page, budget: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('What is the most you want to pay?').fill(budget);
  await page.getByRole('button', { name: 'Post request' }).click();
  await expect(page.getByText('Waiting for quotes')).toBeVisible();
}

async function listNotificationKinds(account: Account): Promise<string[]> {
  const { items } = await account.api.get('/me/notifications', {});
  return items.map(({ kind }) => kind);
}

test('acceptance check 1: a posted need appears in My Needs as open', async ({
  server,
  openApp,
}) => {
  const { page } = await openApp(await server.createAccount(), '/my-needs', {
    beforeLoad: async (app) => {
      await app.page.context().grantPermissions(['geolocation']);
      await app.page.context().setGeolocation({ latitude: 35.3387, longitude: 25.1442 });
    },
  });

  await page.getByRole('button', { name: 'Post a request' }).click();
  await describeWork(page);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Heraklion, Crete')).toBeVisible();
  await postWithBudget(page, '300');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Open' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Replace a water heater/ })).toContainText('€300');
});

test('acceptance check 4: accepting the cheapest quote notifies the others', async ({
  server,
  openApp,
}) => {
  const { client, provider: winner, needId } = await createQuotedNeed(server);
  const losers = [
    await server.createProvider({ displayName: 'Άννα Καραλή' }),
    await server.createProvider({ displayName: 'Γιώργος Μανάς' }),
  ];
  await Promise.all(
    losers.map((loser, index) => submitQuote(loser, needId, 24_500 + index * 3500)),
  );
  const { page } = await openApp(client, `/needs/${needId}`);

  await page.getByRole('button', { name: 'Accept €210 from Νίκος Παππάς' }).click();
  await page.getByRole('button', { name: 'Accept for €210' }).click();
  await expect(page.getByText('You saved')).toBeVisible();
  await server.runDueJobs();

  expect(await client.api.get('/needs/{id}', { path: { id: needId } })).toMatchObject({
    status: 'awarded',
    awardedProvider: { id: winner.id },
  });
  const pushes = await server.listPushes();
  for (const loser of losers) {
    const need = await loser.api.get('/needs/{id}', { path: { id: needId } });
    expect(need.ownQuote?.status).toBe('lost');
    expect(await listNotificationKinds(loser)).toContain('quote_lost');
    expect(pushes).toContainEqual({ userId: loser.id, kind: 'quote_lost', needId });
  }
});

test('acceptance check 5: shows the saving on an awarded need', async ({ server, openApp }) => {
  const { client, needId } = await createAwardedNeed(server, {
    need: { budgetCents: 30_000 },
    amountCents: 21_000,
  });

  const { page } = await openApp(client, `/needs/${needId}`);

  await expect(page.getByText('You saved')).toBeVisible();
  await expect(page.getByText('30%', { exact: true })).toBeVisible();
});

test('acceptance check 10: saves a typed address when location is denied', async ({
  server,
  openApp,
}) => {
  const client = await server.createAccount();
  const { page } = await openApp(client, '/post', {
    // Granting an empty list denies every permission.
    beforeLoad: (app) => app.page.context().grantPermissions([]),
  });

  await describeWork(page);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText(/type the address/i)).toBeVisible();
  await page.getByLabel('Address or town').fill('Δαιδάλου 12, Ηράκλειο');
  await page.getByRole('button', { name: 'Find address' }).click();
  await expect(page.getByText('Heraklion, Crete')).toBeVisible();
  await postWithBudget(page, '300');

  const { items } = await client.api.get('/me/needs', {});
  expect(items).toMatchObject([{ status: 'open', regionName: 'Heraklion' }]);
});

test('a price raised under the open Accept sheet is shown and not accepted', async ({
  server,
  openApp,
}) => {
  const { client, provider, needId, quoteId } = await createQuotedNeed(server);
  const path = { id: needId };
  const { page } = await openApp(client, `/needs/${needId}`);
  await page.getByRole('button', { name: 'Accept €210 from Νίκος Παππάς' }).click();

  await provider.api.patch('/quotes/{id}', {
    path: { id: quoteId },
    body: { amountCents: 25_000 },
  });
  await page.getByRole('button', { name: 'Accept for €210' }).click();

  await expect(page.getByText('The price changed from €210 to €250')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept for €250' })).toBeVisible();
  expect((await client.api.get('/needs/{id}', { path })).status).toBe('open');
});
