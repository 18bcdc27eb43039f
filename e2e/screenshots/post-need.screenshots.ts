import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createPaidNeed, createQuotedNeed, postNeed } from '../support/needs';
import { pickPhoto } from '../support/photos';
import { captureScreenshot, scrollToEnd } from './capture';

test('post need', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const [client, provider] = [await server.createAccount(), await server.createProvider()];
  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      createPaidNeed(server, { client, provider, amountCents: 12_000 + index * 2000 }),
    ),
  );
  const { page } = await openApp(client, '/post');
  const getButton = (name: string): Locator => page.getByRole('button', { name }).last();
  const continueButton = getButton(t('common:action.continue'));
  const findAddress = async (address: string): Promise<void> => {
    await page.getByLabel(t('location:addressLabel')).fill(address);
    await getButton(t('location:find')).click();
  };

  await expect(continueButton).toBeVisible();
  await captureScreenshot(page, 'post-need-what');
  await continueButton.click();
  await captureScreenshot(page, 'post-need-what-errors');
  await page.getByRole('radio', { name: t('common:category.technical') }).click();
  await page.getByLabel(t('needs:form.title')).fill('Αλλαγή θερμοσίφωνα');
  await page.getByLabel(t('needs:form.description')).fill('Ο θερμοσίφωνας 80 λίτρων στάζει.');
  await getButton(t('photos:addTo', { label: t('needs:form.photos') })).click();
  await pickPhoto(page, getButton(t('photos:gallery')));
  await expect(page.locator('img').last()).toBeVisible();
  await scrollToEnd(page);
  await captureScreenshot(page, 'post-need-what-filled');

  await continueButton.click();
  await captureScreenshot(page, 'post-need-where');
  await getButton(t('location:useDevice')).click();
  await expect(page.getByText(t('location:explanation.title'))).toBeVisible();
  await captureScreenshot(page, 'post-need-location-explanation');
  await page.context().grantPermissions([]);
  await getButton(t('location:explanation.confirm')).click();
  await findAddress('London');
  await expect(page.getByText(t('errors:address_not_found'))).toBeVisible();
  await captureScreenshot(page, 'post-need-location-denied');
  await findAddress('Δαιδάλου 12, Ηράκλειο');
  await expect(getButton(t('location:change'))).toBeVisible();
  await captureScreenshot(page, 'post-need-location-confirmed');

  await continueButton.click();
  await page.getByLabel(t('needs:form.budget')).fill('300');
  await expect(page.getByText(t('needs:priceGuide.basis', { count: 10 }))).toBeVisible();
  await captureScreenshot(page, 'post-need-budget');

  await page.reload();
  await expect(page.getByText(t('needs:form.draftRestored'))).toBeVisible();
  await captureScreenshot(page, 'post-need-draft');
});

test('edit need', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  const { page } = await openApp(client, `/needs/${await postNeed(client)}/edit`);

  await expect(page.getByText(t('needs:priceGuide.noCoverage'))).toBeVisible();
  await captureScreenshot(page, 'edit-need');
  await scrollToEnd(page);
  await captureScreenshot(page, 'edit-need-end');
});

test('edit need, after a quote', async ({ server, openApp, t }) => {
  const { client, needId } = await createQuotedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}/edit`);

  await expect(page.getByText(t('needs:form.locked.title'))).toBeVisible();
  await captureScreenshot(page, 'edit-need-locked');
});
