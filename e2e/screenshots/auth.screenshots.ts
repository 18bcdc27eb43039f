import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { captureAfterText, captureScreenshot } from './capture';

test('welcome', { tag: '@filled' }, async ({ openApp, t }) => {
  const { page, network } = await openApp(null, '/welcome');
  await captureAfterText(page, t('auth:welcome.savings'), 'welcome');

  await network.failRequests(/^\/auth\/google/);
  await pressButton(page, t('auth:welcome.signIn'));
  await page.getByLabel('Subject').fill('new-user');
  await pressButton(page, 'Sign in');
  await captureAfterText(page, t('errors:internal_error'), 'welcome-error');

  await page.getByRole('link').first().click();
  await captureScreenshot(page, 'terms');
});

test('onboarding', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const account = await server.createAccount({ displayName: null, phone: null });
  const { page, network } = await openApp(account, '/onboarding');
  await captureAfterText(page, t('auth:onboarding.title'), 'onboarding');

  await page.getByLabel(t('auth:contact.phone')).fill('69123');
  await pressButton(page, t('auth:onboarding.submit'));
  await captureScreenshot(page, 'onboarding-errors');

  await page.getByLabel(t('auth:contact.name')).fill('Ελένη Μαρκάκη');
  await page.getByLabel(t('auth:contact.phone')).fill('6912345678');
  await network.goOffline();
  await captureAfterText(page, t('common:offline.banner'), 'onboarding-offline');
});
