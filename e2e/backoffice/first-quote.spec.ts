import { confirmDecision, desktopViewport, openBackoffice } from '../support/backoffice';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { postNeed } from '../support/needs';
import { pickPhoto } from '../support/photos';

test('a new user signs in, is verified by an agent and sends a first quote', async ({
  server,
  openApp,
  page: agentPage,
}) => {
  test.slow();
  const client = await server.createAccount();
  const needId = await postNeed(client, { title: 'Replace a water heater' });
  const { page } = await openApp(null, '/');

  await test.step('the user signs in', async () => {
    await pressButton(page, 'Sign in with Google');
    await page.getByRole('textbox', { name: 'Subject' }).fill('new-provider');
    await pressButton(page, 'Sign in');
    await page.getByLabel('Full name').fill('Stelios Vasilakis');
    await page.getByRole('textbox', { name: 'Phone' }).fill('6912345678');
    await pressButton(page, 'Get started');
  });

  await test.step('the user becomes a provider and sends an ID', async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await pressButton(page, 'Become a professional');
    await page.getByRole('checkbox', { name: 'Technical' }).click();
    await page.getByLabel('Address or town').fill('Heraklion');
    await pressButton(page, 'Find address');
    await expect(page.getByText('Heraklion, Crete')).toBeVisible();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Add a photo: ID card or passport');
    await pickPhoto(page, page.getByRole('button', { name: 'Choose from gallery' }));
    await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
    await pressButton(page, 'Send for review');
    await expect(page.getByText('We are checking your documents')).toBeVisible();
  });

  await test.step('an agent approves the verification', async () => {
    await agentPage.setViewportSize(desktopViewport);
    await openBackoffice(agentPage, server, '/');
    await agentPage.getByRole('link', { name: 'Stelios Vasilakis' }).click();
    await expect(agentPage.getByRole('img', { name: 'ID', exact: true })).toBeVisible();
    await confirmDecision(agentPage, 'Approve');
    await expect(page.getByText('You are verified')).toBeVisible();
  });

  await test.step('the provider quotes', async () => {
    await pressButton(page, 'Browse jobs');
    await pressButton(page, /Replace a water heater/);
    await pressButton(page, 'Make a quote');
    await page.getByLabel('Your price, VAT included').fill('210');
    await pressButton(page, 'Send quote');
    await expect(page.getByRole('button', { name: 'Edit quote' })).toBeVisible();
  });

  const need = await client.api.get('/needs/{id}', { path: { id: needId } });
  expect(need.quotes).toMatchObject([{ amountCents: 21_000 }]);
});
