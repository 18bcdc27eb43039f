import {
  confirmDecision,
  createApplicant,
  desktopViewport,
  openBackoffice,
} from '../support/backoffice';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

test.use({ viewport: desktopViewport });

test('opens the next case after a decision', async ({ server, page }) => {
  await createApplicant(server, 'Anna Karali');
  await createApplicant(server, 'Giorgos Manas');
  await openBackoffice(page, server, '/');
  await page.getByRole('link', { name: 'Anna Karali' }).click();

  await confirmDecision(page, 'Approve');

  await expect(page.getByRole('heading', { name: 'Giorgos Manas' })).toBeFocused();
  await expect(page.getByRole('link', { name: 'Verifications 1' })).toBeVisible();
});

test('rejects a verification from the keyboard alone', async ({ server, page }) => {
  const provider = await createApplicant(server, 'Anna Karali');
  await openBackoffice(page, server, '/');
  await page.getByRole('link', { name: 'Anna Karali' }).press('Enter');

  await page.getByRole('button', { name: 'Reject', exact: true }).press('Enter');
  await page.keyboard.type('The photo is blurred.');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  const { submission } = await provider.api.get('/me/verification');
  expect(submission?.reason).toBe('The photo is blurred.');
});

test('names the decided case above the next one', async ({ server, page }) => {
  await createApplicant(server, 'Anna Karali');
  await createApplicant(server, 'Giorgos Manas');
  await openBackoffice(page, server, '/');
  await page.getByRole('link', { name: 'Anna Karali' }).click();

  await confirmDecision(page, 'Approve');

  await expect(page.getByRole('status')).toHaveText('Verification approved · Anna Karali');
});

test("inserts a common reason in the provider's language", async ({ server, page }) => {
  const provider = await createApplicant(server, 'Anna Karali');
  await provider.api.patch('/me', { body: { locale: 'el' } });
  await openBackoffice(page, server, '/');
  await page.getByRole('link', { name: 'Anna Karali' }).click();
  await pressButton(page, 'Reject');

  await pressButton(page, 'Expired document');

  await expect(page.getByLabel('Reason for the user')).toHaveValue(/^Το έγγραφό σου έχει λήξει/);
});

test('shows the whole queue again when the search is emptied', async ({ server, page }) => {
  await createApplicant(server, 'Anna Karali');
  await openBackoffice(page, server, '/verifications?search=manas');

  await page.getByRole('searchbox').clear();

  await expect(page.getByRole('link', { name: 'Anna Karali' })).toBeVisible();
});

test('keeps the typed reason when the dialog is closed', async ({ server, page }) => {
  await createApplicant(server, 'Anna Karali');
  await openBackoffice(page, server, '/');
  await page.getByRole('link', { name: 'Anna Karali' }).click();
  await pressButton(page, 'Reject');
  await page.keyboard.type('The photo');

  await page.keyboard.press('Escape');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Reason for the user')).toHaveValue('The photo');
});

test('finds an approved provider by name and revokes the verification', async ({
  server,
  page,
}) => {
  const provider = await createApplicant(server, 'Anna Karali');
  await openBackoffice(page, server, '/');
  await page.getByRole('link', { name: 'Anna Karali' }).click();
  await confirmDecision(page, 'Approve');

  await pressButton(page, 'Approved');
  await page.getByRole('searchbox').fill('karali');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/status=approved&search=karali/);
  await page.getByRole('link', { name: 'Anna Karali' }).click();
  await confirmDecision(page, 'Revoke', 'The licence has expired.');

  expect((await provider.api.get('/me/verification')).status).toBe('rejected');
});

test('tells the second agent that the case was already decided', async ({
  server,
  page,
  browser,
}) => {
  await createApplicant(server, 'Anna Karali');
  const otherPage = await browser.newPage();
  for (const agentPage of [page, otherPage]) {
    await openBackoffice(agentPage, server, '/');
    await agentPage.getByRole('link', { name: 'Anna Karali' }).click();
  }
  await pressButton(page, 'Approve');

  await confirmDecision(otherPage, 'Reject', 'The photo is blurred.');
  await otherPage.close();
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('your decision wasn’t saved');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('logs a second view of the same document', async ({ server, page }) => {
  await createApplicant(server, 'Anna Karali');
  await openBackoffice(page, server, '/');
  await page.getByRole('link', { name: 'Anna Karali' }).click();

  for (const name of ['ID', 'Certificate 1', 'ID']) {
    await pressButton(page, name);
    await expect(page.getByRole('img', { name, exact: true })).toHaveJSProperty('complete', true);
  }
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('row', { name: /Document viewed.*Anna Karali/ })).toHaveCount(3);
});
