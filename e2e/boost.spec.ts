import type { Page } from '@playwright/test';

import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createQuotedNeed, submitQuote, type QuotedNeed } from './support/needs';

async function buyBoost(page: Page, storeResult: 'Succeed' | 'Fail'): Promise<void> {
  await pressButton(page, 'Boost for €2.99');
  await pressButton(page, storeResult);
}

async function isQuoteBoosted({ provider, needId }: QuotedNeed): Promise<boolean | undefined> {
  const need = await provider.api.get('/needs/{id}', { path: { id: needId } });
  return need.ownQuote?.boosted;
}

test('a boost pins the quote for the client, labelled as paid placement', async ({
  server,
  openApp,
}) => {
  const { client, provider, needId } = await createQuotedNeed(server);
  await submitQuote(await server.createProvider({ displayName: 'Άννα Καραλή' }), needId, 18_000);
  const { page } = await openApp(provider, `/needs/${needId}`);

  await pressButton(page, /^Boost/);
  await buyBoost(page, 'Succeed');
  await expect(page.getByRole('heading', { name: 'Your quote is boosted' })).toBeVisible();

  const { page: clientPage } = await openApp(client, `/needs/${needId}`);
  await expect(clientPage.getByText(/Νίκος Παππάς|Άννα Καραλή/)).toHaveText([
    'Νίκος Παππάς',
    'Άννα Καραλή',
  ]);
  await expect(clientPage.getByText('Paid placement')).toBeVisible();
});

test('a failed purchase leaves the quote without a boost', async ({ server, openApp }) => {
  const need = await createQuotedNeed(server);
  const { page } = await openApp(need.provider, `/needs/${need.needId}/boost/${need.quoteId}`);

  await buyBoost(page, 'Fail');

  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  expect(await isQuoteBoosted(need)).toBe(false);
});

test('an unconfirmed purchase resumes at the next launch', async ({ server, openApp }) => {
  const need = await createQuotedNeed(server);
  const { page, network } = await openApp(
    need.provider,
    `/needs/${need.needId}/boost/${need.quoteId}`,
  );
  await network.failRequests(/\/boost\/confirm$/);
  await buyBoost(page, 'Succeed');
  await expect(page.getByText('Purchase not confirmed yet')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText('Your boost purchase went through.')).toBeVisible();
  expect(await isQuoteBoosted(need)).toBe(true);
});
