import { expect, test } from '../support/fixtures';
import { createCompletedNeed, createDoneNeed, createPaidNeed } from '../support/needs';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

test('notifications', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const user = await server.createProvider();
  const { page, network } = await openApp(user, '/notifications');
  await expect(page.getByText(t('notifications:empty.title'))).toBeVisible();
  await captureScreenshot(page, 'notifications-empty');

  await server.advanceClock(-26);
  await createPaidNeed(server, { provider: user });
  await user.api.post('/me/notifications/read', { body: {} });
  await server.advanceClock(25);
  await createDoneNeed(server, { client: user, need: { title: 'Βάψιμο σαλονιού και διαδρόμου' } });
  await expect(page.getByText(t('notifications:kind.work_done'))).toBeVisible();
  await captureScreenshot(page, 'notifications-filled');

  await page.getByRole('button', { name: t('notifications:settings.open') }).click();
  await page.getByRole('switch', { name: t('notifications:settings.group.quotes.label') }).click();
  await captureScreenshot(page, 'notification-settings');
  await scrollToEnd(page);
  await captureScreenshot(page, 'notification-settings-end');

  await page.getByRole('button', { name: t('common:action.back') }).click();
  await network.goOffline();
  await captureScreenshot(page, 'notifications-offline');
});

test('notifications of reconciled payments', async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  await server.advanceClock(-29);
  for (const behavior of ['timeout', 'charge_then_timeout'] as const) {
    const { needId } = await createCompletedNeed(server, { client });
    await server.setPaymentBehavior(behavior);
    await client.api.post('/needs/{id}/payments', { path: { id: needId } });
  }
  for (const hours of [1, 1, 2, 25]) {
    await server.advanceClock(hours);
    await server.runDueJobs();
  }
  const { page } = await openApp(client, '/notifications');
  await page.getByText(t('notifications:kind.payment_succeeded')).scrollIntoViewIfNeeded();
  await captureAfterText(page, t('notifications:kind.payment_failed'), 'notifications-payments');
});

test('notifications without data', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createAccount(), '/notifications', {
    beforeLoad: (app) => app.network.failRequests(/notifications/),
  });
  await expect(page.getByRole('button', { name: t('common:action.retry') })).toBeVisible();
  await captureScreenshot(page, 'notifications-error');

  await network.stallRequests(/notification/);
  await page.getByRole('button', { name: t('common:action.retry') }).click();
  await captureScreenshot(page, 'notifications-loading');
  await page.getByRole('button', { name: t('notifications:settings.open') }).click();
  await captureScreenshot(page, 'notification-settings-loading');
  await network.goOffline();
  await captureScreenshot(page, 'notification-settings-offline');
});

for (const permission of ['undetermined', 'denied'] as const) {
  test(`push permission ${permission}`, async ({ server, openApp, t }) => {
    const { page } = await openApp(await server.createAccount(), '/settings/notifications', {
      beforeLoad: async (app) => {
        await app.page.addInitScript(`localStorage['timio.pushPermission'] = '${permission}'`);
      },
    });
    await expect(page.getByText(t(`notifications:permission.${permission}.title`))).toBeVisible();
    await captureScreenshot(page, `notification-settings-${permission}`);
  });
}
