import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createAwardedNeed, createPaidNeed } from '../support/needs';
import { openDispute } from '../support/trust';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

test('client profile and its pages', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client } = await createPaidNeed(server);
  const { page } = await openApp(client, '/profile');
  await captureAfterText(page, t('payment:savings.title'), 'profile-client');
  await scrollToEnd(page);
  await captureScreenshot(page, 'profile-client-end');

  const titles = {
    'edit-account': t('account:edit.title'),
    terms: t('legal:terms.title'),
    privacy: t('legal:privacy.title'),
    attributions: t('legal:attributions.title'),
  };
  for (const [name, title] of Object.entries(titles)) {
    await pressButton(page, title);
    await captureScreenshot(page, name);
    await pressButton(page, t('common:action.back'));
  }
  await pressButton(page, t('legal:help.title'));
  await captureScreenshot(page, 'help');
  await pressButton(page, t('legal:help.sections.disputes.title'));
  await scrollToEnd(page);
  await captureScreenshot(page, 'help-expanded');
});

test('provider profile and settings', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider } = await createPaidNeed(server);
  const { page, network } = await openApp(provider, '/profile');
  await captureAfterText(page, t('account:profile.verificationHint.verified'), 'profile-provider');
  await pressButton(page, t('account:settings.title'));
  await captureScreenshot(page, 'settings');
  await pressButton(page, t('account:settings.signOut'));
  await captureScreenshot(page, 'settings-sign-out');
  await pressButton(page, t('common:action.cancel'));
  await network.goOffline();
  await page.getByText(t('account:settings.exportData')).click();
  await captureScreenshot(page, 'settings-offline');
});

test('profile states', async ({ server, openApp, t }) => {
  const displayName = 'Κωνσταντίνα Παπαδημητρακοπούλου';
  const provider = await server.createProvider({ displayName, provider: { verification: 'none' } });
  const { page, network } = await openApp(provider, '/profile', {
    beforeLoad: (app) => app.network.stallRequests(/^\/me\/(earnings|provider-profile)/),
  });
  await captureAfterText(page, displayName, 'profile-loading');
  await network.goOffline();
  await captureAfterText(page, t('common:offline.banner'), 'profile-offline');
  await network.goOnline();
  await network.failRequests(/^\/(me\/earnings|config)/);
  await page.reload();
  await captureAfterText(page, t('common:action.retry'), 'profile-error');
});

test('editing the account', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createAccount(), '/settings/account');
  await page.getByLabel(t('auth:contact.name')).fill('');
  await page.getByLabel(t('auth:contact.phone')).fill('69123');
  await pressButton(page, t('common:action.save'));
  await captureScreenshot(page, 'edit-account-errors');
  await page.getByLabel(t('auth:contact.name')).fill('Ελένη Παππά');
  await page.getByLabel(t('auth:contact.phone')).fill('6900000000');
  await network.goOffline();
  await pressButton(page, t('common:action.save'));
  await captureAfterText(page, t('errors:offline'), 'edit-account-offline');
  await pressButton(page, t('common:action.back'));
  await captureAfterText(page, t('validation:discard.title'), 'edit-account-discard');
});

test('editing a verified account', async ({ server, openApp, t }) => {
  const provider = await server.createProvider({ displayName: 'Κωνσταντίνα Παπαδημητρακοπούλου' });
  const { page } = await openApp(provider, '/settings/account');
  await captureAfterText(page, t('account:edit.nameLocked'), 'edit-account-name-locked');
});

test('suspended profile', async ({ server, openApp, t }) => {
  const suspensionReason = 'Επανειλημμένα ψεύτικα αιτήματα.';
  const { page } = await openApp(await server.createAccount({ suspensionReason }), '/profile');
  await captureAfterText(page, t('account:profile.suspended.title'), 'profile-suspended');
});

test('deletion, refused and then pending', async ({ server, openApp, t }) => {
  const { client, needId } = await createAwardedNeed(server);
  const disputeId = await openDispute(client, needId);
  const { page } = await openApp(client, '/settings/delete-account');
  await captureAfterText(page, t('account:deletion.intro'), 'delete-account');
  await scrollToEnd(page);
  await captureScreenshot(page, 'delete-account-end');
  await pressButton(page, t('account:deletion.submit'));
  await captureScreenshot(page, 'delete-account-confirm');
  await pressButton(page, t('account:deletion.confirm'));
  await captureAfterText(page, t('account:deletion.blocked.title'), 'delete-account-refused');

  await client.api.post('/disputes/{id}/withdraw', { path: { id: disputeId } });
  await client.api.post('/me/deletion-request');
  const { page: profilePage } = await openApp(client, '/profile');
  await captureAfterText(
    profilePage,
    t('account:profile.deletionPending.title'),
    'profile-deleting',
  );
  await pressButton(profilePage, t('account:profile.deletionPending.action'));
  await captureAfterText(
    profilePage,
    t('account:deletion.pending.title'),
    'delete-account-pending',
  );
});

test('public deletion page', async ({ server, page }) => {
  await page.goto(`${server.url}/account-deletion`);
  await expect(page.getByRole('main')).toBeVisible();
  await captureScreenshot(page, 'public-deletion-page');
  await page.setViewportSize({ width: 1280, height: 800 });
  await captureScreenshot(page, 'public-deletion-page-wide');
});
