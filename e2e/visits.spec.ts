import { expect, test } from './support/fixtures';
import { createAwardedNeed } from './support/needs';

test('the parties agree a visit between two open screens', async ({ server, openApp }) => {
  const { client, provider, needId } = await createAwardedNeed(server);
  const { page: clientPage } = await openApp(client, `/needs/${needId}`);
  const { page: providerPage } = await openApp(provider, `/needs/${needId}`);

  await providerPage.getByRole('button', { name: 'Propose a time' }).click();
  await providerPage.getByRole('button', { name: 'Send proposal' }).click();

  await clientPage.getByRole('button', { name: 'Another time' }).click();
  await clientPage.getByRole('button', { name: /10:00/ }).click();
  await clientPage.getByLabel('Time of the visit').fill('17:30');
  await clientPage.getByRole('button', { name: 'Done' }).click();
  await clientPage.getByRole('button', { name: 'Send proposal' }).click();

  await expect(providerPage.getByText('at 17:30')).toBeVisible();
  await providerPage.getByRole('button', { name: 'Confirm the visit' }).click();

  await expect(clientPage.getByText('Confirmed', { exact: true })).toBeVisible();
});
