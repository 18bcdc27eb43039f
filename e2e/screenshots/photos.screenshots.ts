import { expect, test } from '../support/fixtures';
import { pickPhoto, uploadPhoto } from '../support/photos';
import { captureScreenshot } from './capture';

test('photo viewer', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  const photoIds = [await uploadPhoto(client, 200), await uploadPhoto(client, 30)];
  const { page } = await openApp(client, `/photos?photoIds=${photoIds.join()}&index=0`);

  await page.getByRole('button', { name: t('photos:next') }).click();

  await expect(page.getByText(t('photos:position', { number: 2, total: 2 }))).toBeVisible();
  await expect(page.locator('img')).toHaveCount(2);
  await captureScreenshot(page, 'photo-viewer');
});

test('photo picker', async ({ server, openApp, t }) => {
  const provider = await server.createProvider({ provider: { verification: 'none' } });
  const { page, network } = await openApp(provider, '/verification');
  const addButton = page.getByRole('button', { name: t('photos:addTo', { label: '' }) }).last();
  const galleryButton = page.getByRole('button', { name: t('photos:gallery') });

  await addButton.click();
  await captureScreenshot(page, 'photo-picker-sheet');
  await Promise.all([page.waitForResponse(/size=thumbnail/), pickPhoto(page, galleryButton)]);

  await network.failRequests(/^\/photos$/);
  await addButton.click();
  await pickPhoto(page, galleryButton);
  await expect(page.getByRole('button', { name: t('photos:retry', { number: 2 }) })).toBeVisible();

  await network.stallRequests(/^\/photos$/);
  await addButton.click();
  await pickPhoto(page, galleryButton);
  await expect(
    page.getByRole('progressbar', { name: t('photos:uploading', { number: 3 }) }),
  ).toBeVisible();
  await captureScreenshot(page, 'photo-picker-states');
});
