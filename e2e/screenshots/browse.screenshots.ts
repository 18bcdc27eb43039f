import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { blockLocation } from '../support/location';
import { postNeed } from '../support/needs';
import { captureAfterText, captureScreenshot } from './capture';
import { createMarket } from './market';

test('browse', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider } = await createMarket(server);
  const { page, network } = await openApp(provider, '/browse');
  await expect(page.getByText('Πλακάκια μπάνιου')).toBeVisible();
  await captureScreenshot(page, 'browse-location-prompt');

  await pressButton(page, t('provider:area.notNow'));
  await captureScreenshot(page, 'browse');

  await page.getByRole('button', { name: t('provider:area.label', { area: '' }) }).click();
  await captureScreenshot(page, 'browse-area');
  await pressButton(page, t('action.close'));
  await pressButton(page, t('provider:browse.sort.newest'));
  await captureScreenshot(page, 'browse-sort');
  await pressButton(page, t('action.close'));

  await pressButton(page, t('provider:browse.showMap'));
  await captureScreenshot(page, 'browse-map');
  const sharedPin = page.getByText(/^\+\d$/).first();
  await sharedPin.click();
  await captureScreenshot(page, 'browse-map-selected');
  await pressButton(page, t('provider:browse.showList'));

  await network.goOffline();
  await captureScreenshot(page, 'browse-offline');
  await page.getByRole('searchbox').fill('πιάνο');
  await expect(page.getByText(t('offline.title'))).toBeVisible();
  await captureScreenshot(page, 'browse-offline-uncached');

  await network.goOnline();
  await expect(page.getByText(t('provider:browse.noMatchesTitle'))).toBeVisible();
  await captureScreenshot(page, 'browse-no-matches');
  await pressButton(page, t('provider:browse.clearFilters'));
  await expect(page.getByText('Πλακάκια μπάνιου')).toBeVisible();
  await network.stallRequests(/^\/needs/);
  await page.getByRole('radio', { name: t('category.technical') }).click();
  await captureScreenshot(page, 'browse-filtering');
});

test('browse without data', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createProvider(), '/browse', {
    beforeLoad: (app) => app.network.failRequests(/^\/needs|^\/me\/quotes/),
  });
  const retryButton = page.getByRole('button', { name: t('action.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreenshot(page, 'browse-error');

  await network.stallRequests(/^\/needs/);
  await retryButton.click();
  await captureScreenshot(page, 'browse-loading');

  await network.goOnline();
  await page.getByRole('radio', { name: t('category.technical') }).click();
  await page.getByRole('radio', { name: t('provider:browse.allCategories') }).click();
  await pressButton(page, t('provider:area.notNow'));
  await expect(page.getByText(t('provider:browse.emptyTitle'))).toBeVisible();
  await captureScreenshot(page, 'browse-empty');
});

test('browse with each location permission', async ({ server, openApp, t }) => {
  await postNeed(await server.createAccount());
  const { page } = await openApp(await server.createProvider(), '/browse');
  const areaButton = page.getByRole('button', { name: t('provider:area.label', { area: '' }) });
  await expect(page.getByText(t('provider:area.prompt'))).toBeVisible();

  await page.context().grantPermissions([]);
  await pressButton(page, t('provider:area.useDevice'));
  await expect(page.getByText(t('provider:area.denied'))).toBeVisible();
  await captureScreenshot(page, 'browse-location-denied');
  await areaButton.click();
  await captureScreenshot(page, 'browse-area-denied');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.32, longitude: 25.07 });
  await page.reload();
  await areaButton.click();
  await expect(page.getByRole('button', { name: t('provider:area.useBase') })).toBeVisible();
  await captureScreenshot(page, 'browse-area-device');
});

test('browse with the location blocked', async ({ server, openApp, t }) => {
  await postNeed(await server.createAccount());
  const { page } = await openApp(await server.createProvider(), '/browse', {
    beforeLoad: blockLocation,
  });

  await page.getByRole('button', { name: t('provider:area.label', { area: '' }) }).click();
  await captureAfterText(page, t('action.openSettings'), 'browse-area-blocked');
});
