import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { postNeed } from './support/needs';

test('returns to Welcome when the token is revoked', async ({ server, openApp }) => {
  const client = await server.createAccount();
  await client.api.post('/auth/sign-out');

  const { page } = await openApp(client, '/my-needs');

  await expect(page.getByRole('button', { name: /Google/ })).toBeVisible();
});

test('revokes the token of an offline sign-out after a restart', async ({ server, openApp }) => {
  const client = await server.createAccount();
  const { page, network } = await openApp(client, '/settings');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await network.goOffline();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByRole('button', { name: /Google/ })).toBeVisible();
  await page.reload();
  await expect(client.api.get('/me')).resolves.toMatchObject({ id: client.id });

  await network.goOnline();

  await expect(() =>
    expect(client.api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' }),
  ).toPass();
});

test('opens cached lists when launched with the server unreachable', async ({
  server,
  openApp,
}) => {
  const client = await server.createAccount();
  await postNeed(client, { title: 'Leaking water heater' });
  const { page, network } = await openApp(client, '/my-needs');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Leaking water heater'));

  await network.goOffline();
  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByText('Leaking water heater')).toBeVisible();
});

test('leaves offline mode by itself when the server answers again', async ({ server, openApp }) => {
  const client = await server.createAccount();
  const { page } = await openApp(client, '/profile', {
    beforeLoad: ({ page: newPage }) =>
      newPage.route(`${server.url}/**`, (route) => route.abort()).then(() => undefined),
  });
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test("goes back from a linked screen to the role's first tab", async ({ server, openApp }) => {
  const provider = await server.createProvider();
  const { page } = await openApp(provider, '/help');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
});
