import type { Locator, Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { blockLocation } from '../support/location';
import { createPaidNeed, createQuotedNeed, postNeed } from '../support/needs';
import { pickPhoto } from '../support/photos';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

type GeolocationState = 'disabled' | 'unresponsive' | { latitude: number; longitude: number };

/** Replaces the browser's geolocation, which Playwright can neither remove nor stall. */
async function setGeolocation(page: Page, geolocationState: GeolocationState): Promise<void> {
  await page.evaluate((state) => {
    Reflect.deleteProperty(Navigator.prototype, 'geolocation');
    Reflect.deleteProperty(navigator, 'geolocation');
    if (state === 'disabled') return;
    Reflect.set(navigator, 'geolocation', {
      getCurrentPosition(onPosition: (position: object) => void) {
        if (state !== 'unresponsive') onPosition({ coords: state, timestamp: Date.now() });
      },
    });
  }, geolocationState);
}

test('post need', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const [client, provider] = [await server.createAccount(), await server.createProvider()];
  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      createPaidNeed(server, { client, provider, amountCents: 12_000 + index * 2000 }),
    ),
  );
  const { page, network } = await openApp(client, '/post');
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
  const thumbnailResponse = page.waitForResponse(/size=thumbnail/);
  await pickPhoto(page, getButton(t('photos:gallery')));
  await thumbnailResponse;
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
  await network.goOffline();
  await expect(page.getByText(t('common:offline.banner')).last()).toBeVisible();
  await getButton(t('needs:form.publish')).click();
  await captureAfterText(page, t('errors:offline'), 'post-need-offline');
  await network.goOnline();

  await page.reload();
  await expect(page.getByText(t('needs:form.draftRestored'))).toBeVisible();
  await captureScreenshot(page, 'post-need-draft');
  await getButton(t('common:action.back')).click();
  await captureScreenshot(page, 'post-need-discard');
});

test('post need, failed photo and device position', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createAccount(), '/post?category=technical');
  const captureLocation = async (expectedText: string, name: string): Promise<void> => {
    await pressButton(page, t('location:useDevice'));
    await expect(page.getByText(expectedText)).toBeVisible({ timeout: 30_000 });
    await captureScreenshot(page, `post-need-location-${name}`);
  };

  await page.getByLabel(t('needs:form.title')).fill('Αλλαγή θερμοσίφωνα');
  await page.getByLabel(t('needs:form.description')).fill('Ο θερμοσίφωνας 80 λίτρων στάζει.');
  await network.failRequests(/^\/photos$/);
  await pressButton(page, t('photos:addTo', { label: t('needs:form.photos') }));
  await pickPhoto(page, page.getByRole('button', { name: t('photos:gallery') }));
  await expect(page.getByText(t('needs:form.photosFailed'))).toBeVisible();
  await scrollToEnd(page);
  await captureScreenshot(page, 'post-need-photo-failed');
  await pressButton(page, t('photos:remove', { number: 1 }));
  await pressButton(page, t('common:action.continue'));

  await page.context().grantPermissions(['geolocation']);
  await setGeolocation(page, 'unresponsive');
  await captureLocation(t('location:failure.timeout'), 'timeout');
  await setGeolocation(page, 'disabled');
  await captureLocation(t('location:failure.disabled'), 'disabled');
  await setGeolocation(page, { latitude: 51.5, longitude: -0.12 });
  await captureLocation(t('errors:outside_greece'), 'outside-greece');
  await setGeolocation(page, { latitude: 35.3387, longitude: 25.1442 });
  await captureLocation(t('needs:form.street'), 'device');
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

test('post need with the location blocked', async ({ server, openApp, t }) => {
  const { page } = await openApp(await server.createAccount(), '/post?category=technical', {
    beforeLoad: blockLocation,
  });
  await page.getByLabel(t('needs:form.title')).fill('Αλλαγή θερμοσίφωνα');
  await page.getByLabel(t('needs:form.description')).fill('Ο θερμοσίφωνας 80 λίτρων στάζει.');
  await pressButton(page, t('common:action.continue'));

  await pressButton(page, t('location:useDevice'));
  await captureAfterText(page, t('location:failure.blocked'), 'post-need-location-blocked');
});
