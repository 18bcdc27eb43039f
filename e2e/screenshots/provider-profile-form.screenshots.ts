import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { captureScreenshot, scrollToEnd } from './capture';

test('becoming a provider', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createAccount(), '/provider-profile');
  await expect(page.getByText(t('provider:profileForm.intro'))).toBeVisible();
  await captureScreenshot(page, 'provider-profile-form');

  await pressButton(page, t('action.continue'));
  await captureScreenshot(page, 'provider-profile-form-errors');

  await page.getByRole('checkbox', { name: t('category.technical') }).click();
  await page.getByLabel(t('location:addressLabel')).fill('Ηράκλειο');
  await captureScreenshot(page, 'provider-profile-form-address');
  await pressButton(page, t('action.continue'));
  await expect(page.getByLabel(t('location:addressLabel'))).toBeHidden();
  await captureScreenshot(page, 'provider-profile-form-base');

  await network.goOffline();
  await pressButton(page, t('action.continue'));
  await scrollToEnd(page);
  await captureScreenshot(page, 'provider-profile-form-offline-end');
});

test('editing the provider profile', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createProvider(), '/provider-profile', {
    beforeLoad: (app) => app.network.failRequests(/provider-profile/),
  });
  await expect(page.getByRole('button', { name: t('action.retry') })).toBeVisible();
  await captureScreenshot(page, 'provider-profile-form-error');

  await network.stallRequests(/provider-profile/);
  await pressButton(page, t('action.retry'));
  await captureScreenshot(page, 'provider-profile-form-loading');

  await network.goOnline();
  await expect(page.getByText(t('provider:profileForm.categories'))).toBeVisible();
  await captureScreenshot(page, 'provider-profile-form-edit');
});
