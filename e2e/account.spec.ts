import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createAwardedNeed } from './support/needs';

async function requestDeletion(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
}

test('acceptance check 12: refuses deletion during a dispute, with the reason', async ({
  server,
  openApp,
}) => {
  const { client, needId } = await createAwardedNeed(server);
  await client.api.post('/needs/{id}/disputes', {
    path: { id: needId },
    body: { reason: 'not_done', description: 'Δεν ήρθε κανείς στο ραντεβού.', photos: [] },
  });
  const { page } = await openApp(client, '/settings');

  await requestDeletion(page);

  await expect(
    page.getByText(/until the dispute about “Αλλαγή θερμοσίφωνα” is resolved/),
  ).toBeVisible();
  expect((await client.api.get('/me')).deletionRequestedAt).toBeNull();
});

test('returns to Welcome after the account is erased', async ({ server, openApp }) => {
  const client = await server.createAccount();
  const { page } = await openApp(client, '/settings');

  await requestDeletion(page);

  await expect(page.getByRole('button', { name: 'Sign in with Google' })).toBeVisible();
  await expect(client.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('asks a new user for a name and phone, then opens My Needs', async ({ openApp }) => {
  const { page } = await openApp(null, '/welcome');
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await page.getByLabel('Subject').fill('new-user');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await page.getByLabel('Full name').fill('Eleni Markou');
  await page.getByLabel('Phone').fill('+30 691 234 5678');
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByText('No requests yet')).toBeVisible();
});
