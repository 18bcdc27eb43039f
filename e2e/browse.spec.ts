import { expect, test } from './support/fixtures';
import { postNeed } from './support/needs';

test('reaches every need that shares a map pin', async ({ server, openApp }) => {
  const client = await server.createAccount();
  await postNeed(client, { title: 'Replace a water heater', budgetCents: 30_000 });
  await postNeed(client, { title: 'Fix a leaking tap', budgetCents: 6000 });
  const { page } = await openApp(await server.createProvider(), '/browse');
  await page.getByRole('button', { name: 'Show map' }).click();

  await page.getByRole('button', { name: '2 jobs, budget up to €300' }).click();
  await expect(page.getByText('Replace a water heater')).toBeVisible();
  await page.getByRole('button', { name: 'Next job' }).click();
  await page.getByRole('button', { name: 'Fix a leaking tap' }).click();

  await expect(page.getByRole('heading', { name: 'Fix a leaking tap' })).toBeVisible();
});

test("lists the needs around the device's location", async ({ server, openApp }) => {
  const client = await server.createAccount();
  await postNeed(client, { title: 'Rewire a flat in Chania', lat: 35.5138, lng: 24.018 });

  const { page } = await openApp(await server.createProvider(), '/browse', {
    beforeLoad: async (app) => {
      await app.page.context().grantPermissions(['geolocation']);
      await app.page.context().setGeolocation({ latitude: 35.51, longitude: 24.02 });
    },
  });

  await expect(page.getByText('Rewire a flat in Chania')).toBeVisible();
});

test('takes a new provider to Verification and then to Browse', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createAccount(), '/provider-profile');

  await page.getByRole('checkbox', { name: 'Technical' }).click();
  await page.getByRole('textbox', { name: /address/i }).fill('Patra');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^Patras/)).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL(/\/verification/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Patras · 30 km')).toBeVisible();
});
