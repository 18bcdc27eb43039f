import { randomUUID } from 'node:crypto';

import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { captureAfterText, captureScreenshot } from './capture';

// The request never reaches the server, so the ids need not exist.
const screens = [
  { name: 'verification', path: '/verification', apiPath: /^\/me\/verification/ },
  { name: 'dispute', path: `/disputes/${randomUUID()}`, apiPath: /^\/disputes/ },
  { name: 'dispute-form', path: `/needs/${randomUUID()}/dispute`, apiPath: /^\/needs\// },
  { name: 'blocked-users', path: '/blocked-users', apiPath: /^\/me\/blocks/ },
  { name: 'delete-account', path: '/settings/delete-account', apiPath: /^\/me\/deletion-request/ },
];

for (const { name, path, apiPath } of screens) {
  test(`${name} without data`, async ({ server, openApp, t }) => {
    const { page, network } = await openApp(await server.createProvider(), path, {
      beforeLoad: (app) => app.network.failRequests(apiPath),
    });
    await captureAfterText(page, t('common:action.retry'), `${name}-error`);

    await network.stallRequests(apiPath);
    await pressButton(page, t('common:action.retry'));
    await expect(page.getByLabel(t('common:loading')).first()).toBeVisible();
    await captureScreenshot(page, `${name}-loading`);

    await network.goOffline();
    await captureAfterText(page, t('common:offline.message'), `${name}-offline`);
  });
}
