import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createAwardedNeed, createPaidNeed } from '../support/needs';
import { captureScreenshot, scrollToEnd } from './capture';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

test('welcome', { tag: '@filled' }, async ({ openApp, t }) => {
  const { page } = await openApp(null, '/welcome');
  await expect(page.getByText(t('auth:welcome.savings'))).toBeVisible();
  await captureScreenshot(page, 'welcome');
  await page.getByRole('link').first().click();
  await captureScreenshot(page, 'terms');
});

test('onboarding', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const account = await server.createAccount({ displayName: null, phone: null });
  const { page } = await openApp(account, '/onboarding');
  await expect(page.getByText(t('auth:onboarding.title'))).toBeVisible();
  await captureScreenshot(page, 'onboarding');
  await page.getByLabel(t('auth:contact.phone')).fill('69123');
  await pressButton(page, t('auth:onboarding.submit'));
  await captureScreenshot(page, 'onboarding-errors');
});

test('client profile and its pages', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client } = await createPaidNeed(server);
  const { page } = await openApp(client, '/profile');
  await expect(page.getByText(t('account:profile.becomeProvider.title'))).toBeVisible();
  await captureScreenshot(page, 'profile-client');
  await scrollToEnd(page);
  await captureScreenshot(page, 'profile-client-end');

  const titles = {
    'edit-account': t('account:edit.title'),
    help: t('legal:help.title'),
    privacy: t('legal:privacy.title'),
    attributions: t('legal:attributions.title'),
  };
  for (const [name, title] of Object.entries(titles)) {
    await pressButton(page, title);
    await captureScreenshot(page, name);
    await pressButton(page, t('common:action.back'));
  }
});

test('provider profile and settings', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider } = await createPaidNeed(server);
  const { page, network } = await openApp(provider, '/profile');
  await expect(page.getByText(t('account:profile.verificationHint.verified'))).toBeVisible();
  await captureScreenshot(page, 'profile-provider');
  await pressButton(page, t('account:settings.title'));
  await captureScreenshot(page, 'settings');
  await network.goOffline();
  await pressButton(page, t('account:settings.exportData'));
  await captureScreenshot(page, 'settings-offline');
  await pressButton(page, t('account:settings.signOut'));
  await captureScreenshot(page, 'settings-sign-out');
});

test('suspended profile', async ({ server, openApp, t }) => {
  const account = await server.createAccount({
    suspensionReason: 'Επανειλημμένα ψεύτικα αιτήματα.',
  });
  const { page } = await openApp(account, '/profile');
  await expect(page.getByText(t('account:profile.suspended.title'))).toBeVisible();
  await captureScreenshot(page, 'profile-suspended');
});

test('deletion, refused and then pending', async ({ server, openApp, t }) => {
  const { client, needId } = await createAwardedNeed(server);
  const dispute = await client.api.post('/needs/{id}/disputes', {
    path: { id: needId },
    body: { reason: 'not_done', description: 'Δεν ήρθε κανείς στο ραντεβού.', photos: [] },
  });
  const { page } = await openApp(client, '/settings');
  await pressButton(page, t('account:deletion.title'));
  await expect(page.getByText(t('account:deletion.intro'))).toBeVisible();
  await captureScreenshot(page, 'delete-account');
  await pressButton(page, t('account:deletion.submit'));
  await captureScreenshot(page, 'delete-account-confirm');
  await pressButton(page, t('account:deletion.confirm'));
  await expect(page.getByText(t('account:deletion.blocked.title'))).toBeVisible();
  await captureScreenshot(page, 'delete-account-refused');

  await client.api.post('/disputes/{id}/withdraw', { path: { id: dispute.id } });
  await client.api.post('/me/deletion-request');
  await pressButton(page, t('common:action.back'));
  await pressButton(page, t('account:deletion.title'));
  await expect(page.getByText(t('account:deletion.pending.title'))).toBeVisible();
  await captureScreenshot(page, 'delete-account-pending');
});

test('public deletion page', async ({ server, page }) => {
  await page.goto(`${server.url}/account-deletion`);
  await captureScreenshot(page, 'public-deletion-page');
});
