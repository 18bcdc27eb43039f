import { desktopViewport, openBackoffice, submitSubject } from '../support/backoffice';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

test.use({ viewport: desktopViewport });

test('shows a person who is not an agent the subject to grant', async ({ server, page }) => {
  await page.goto(`${server.url}/backoffice`);

  await submitSubject(page, '108204268033311374519');

  await expect(page.getByRole('alert')).toContainText('108204268033311374519');
});

test('stays signed out after signing out and reloading', async ({ server, page }) => {
  await openBackoffice(page, server, '/');

  await pressButton(page, 'Sign out');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('returns to sign-in when the cookie expires', async ({ server, page }) => {
  await openBackoffice(page, server, '/');
  await page.getByText('Nothing is waiting').waitFor();
  await server.advanceClock(13);

  await page.getByRole('link', { name: 'Disputes' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('remembers the language', async ({ server, page }) => {
  await openBackoffice(page, server, '/');

  await pressButton(page, 'Ελληνικά');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Επαληθεύσεις' })).toBeVisible();
});
