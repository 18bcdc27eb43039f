import { expect, test } from './support/fixtures';
import { createAwardedNeed, createCompletedNeed } from './support/needs';
import { pickPhoto } from './support/photos';
import { openDispute } from './support/trust';

const payButton = { name: /^Pay/ };

test('acceptance check 9: opening a dispute makes the need disputed and hides Pay', async ({
  server,
  openApp,
}) => {
  const { client, needId } = await createAwardedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}`);

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'The work was not done' }).click();
  await page.getByLabel('What happened?').fill('Nobody came on the agreed day.');
  await page.getByRole('button', { name: 'Open the dispute' }).click();
  await expect(page.getByText('You opened the dispute')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'View the dispute' })).toBeVisible();
  await expect(page.getByRole('button', payButton)).toBeHidden();
  const need = await client.api.get('/needs/{id}', { path: { id: needId } });
  expect(need.status).toBe('disputed');
});

test('withdrawing a dispute brings Pay back', async ({ server, openApp }) => {
  const { client, needId } = await createCompletedNeed(server);
  await openDispute(client, needId);
  const { page } = await openApp(client, `/needs/${needId}`);
  await expect(page.getByRole('button', { name: 'View the dispute' })).toBeVisible();
  await expect(page.getByRole('button', payButton)).toBeHidden();

  await page.getByRole('button', { name: 'View the dispute' }).click();
  await page.getByRole('button', { name: 'Withdraw the dispute' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await page.getByRole('button', { name: 'View the job' }).click();

  await expect(page.getByRole('button', payButton)).toBeVisible();
});

test("a reply with a photo appears on the opener's open screen", async ({ server, openApp }) => {
  const { client, provider, needId } = await createAwardedNeed(server);
  const path = `/disputes/${await openDispute(client, needId)}`;
  const { page: clientPage } = await openApp(client, path);
  const { page } = await openApp(provider, path);
  await expect(clientPage.getByText('The other side has not replied yet.')).toBeVisible();

  await page.getByRole('button', { name: 'Give your side' }).click();
  await page.getByLabel('What should support know?').fill('The leak is in the old pipe.');
  await page.getByRole('button', { name: /^Add a photo/ }).click();
  await pickPhoto(page, page.getByRole('button', { name: 'Choose from gallery' }));
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(clientPage.getByText('The leak is in the old pipe.')).toBeVisible();
  await expect(clientPage.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});
