import { expect, test } from './support/fixtures';
import { createQuotedNeed } from './support/needs';

test('reporting and blocking a provider removes their quote', async ({ server, openApp }) => {
  const { client, provider, needId } = await createQuotedNeed(server);
  const { page } = await openApp(client, `/providers/${provider.id}`);

  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('radio', { name: /Scam/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await page.getByRole('button', { name: 'Block' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByText('The user is blocked.')).toBeVisible();
  const need = await client.api.get('/needs/{id}', { path: { id: needId } });
  expect(need.quotes).toEqual([]);
});

test('unblocking a provider empties the list', async ({ server, openApp }) => {
  const { client, provider } = await createQuotedNeed(server);
  await client.api.put('/me/blocks/{userId}', { path: { userId: provider.id } });
  const { page } = await openApp(client, '/blocked-users');

  await page.getByRole('button', { name: 'Unblock Νίκος Παππάς' }).click();

  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
});
