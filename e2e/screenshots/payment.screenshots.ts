import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  createQuotedNeed,
} from '../support/needs';
import type { Account, TestServer } from '../support/server';
import { captureScreenshot, scrollToEnd } from './capture';

async function captureAfterText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshot(page, name);
}

async function createProviderWithEarnings(server: TestServer): Promise<Account> {
  const provider = await server.createProvider();
  const hoursPerMonth = 730;
  const amountsCents = [42_000, 0, 68_000, 55_000, 91_000, 124_000, 0, 76_000, 98_000, 61_500];
  await server.advanceClock(-hoursPerMonth * amountsCents.length);
  for (const amountCents of amountsCents) {
    if (amountCents > 0) {
      const need = { title: 'Εγκατάσταση ηλιακού θερμοσίφωνα', budgetCents: 150_000 };
      await createPaidNeed(server, { provider, amountCents, need });
    }
    await server.advanceClock(hoursPerMonth);
  }
  await createPaidNeed(server, { provider });
  await createDoneNeed(server, { provider, amountCents: 18_000 });
  return provider;
}

test('payment and receipt', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client, needId } = await createCompletedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}/payment`);
  await captureAfterText(page, t('payment:guarantee'), 'payment-ready');

  await server.setPaymentBehavior('decline');
  await pressButton(page, /210/);
  await captureAfterText(page, t('payment:confirm.message'), 'payment-confirm');
  await pressButton(page, t('payment:confirm.action'));
  await captureAfterText(page, t('payment:state.declined.title'), 'payment-declined');

  await server.setPaymentBehavior('charge_then_timeout');
  await pressButton(page, t('common:action.retry'));
  await pressButton(page, t('payment:confirm.action'));
  await captureAfterText(page, t('payment:state.unconfirmed.title'), 'payment-unconfirmed');

  await pressButton(page, t('common:action.retry'));
  await pressButton(page, t('payment:confirm.action'));
  await captureAfterText(page, t('payment:leaveReview'), 'payment-paid');

  await pressButton(page, t('payment:viewReceipt'));
  await captureAfterText(page, t('payment:receipt.reference'), 'receipt');
  await scrollToEnd(page);
  await captureScreenshot(page, 'receipt-end');
});

test('payment, offline', async ({ server, openApp, t }) => {
  const { client, needId } = await createCompletedNeed(server);
  const { page, network } = await openApp(client, `/needs/${needId}/payment`);
  await pressButton(page, /210/);
  await network.goOffline();
  await expect(page.getByText(t('common:offline.banner')).last()).toBeVisible();
  await pressButton(page, t('payment:confirm.action'));
  await captureAfterText(page, t('errors:offline'), 'payment-offline');
});

test('payment, loading and submitting', async ({ server, openApp, t }) => {
  const { client, needId } = await createCompletedNeed(server);
  const { page, network } = await openApp(client, `/needs/${needId}/payment`, {
    beforeLoad: (app) => app.network.stallRequests(/^\/needs\//),
  });
  await captureAfterText(page, t('payment:title'), 'payment-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await pressButton(page, /210/);
  await network.stallRequests(/\/payments$/);
  await pressButton(page, t('payment:confirm.action'));
  await captureScreenshot(page, 'payment-submitting');
});

test('payment and boost, without gateways', async ({ server, openApp, t }) => {
  const { client, needId } = await createCompletedNeed(server);
  const quotedNeed = await createQuotedNeed(server);
  const json = {
    ...(await client.api.get('/config')),
    capabilities: { payments: false, boost: false },
  };
  const beforeLoad = async ({ page }: { page: Page }): Promise<void> => {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(`${server.url}/config`, (route) => route.fulfill({ headers, json }));
  };

  const clientApp = await openApp(client, `/needs/${needId}/payment`, { beforeLoad });
  await captureAfterText(
    clientApp.page,
    t('payment:state.unavailable.title'),
    'payment-unavailable',
  );

  const boostPath = `/needs/${quotedNeed.needId}/boost/${quotedNeed.quoteId}`;
  const providerApp = await openApp(quotedNeed.provider, boostPath, { beforeLoad });
  await captureAfterText(
    providerApp.page,
    t('payment:boost.state.unavailable.title'),
    'boost-unavailable',
  );
});

test('payment, not due and then disputed', async ({ server, openApp, t }) => {
  const { client, provider, needId } = await createAwardedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}/payment`);
  await captureAfterText(page, t('payment:state.notDue.title'), 'payment-not-due');

  await provider.api.post('/needs/{id}/disputes', {
    path: { id: needId },
    body: { reason: 'other', description: 'Δεν μου άνοιξε κανείς την πόρτα.', photos: [] },
  });
  await captureAfterText(page, t('payment:state.disputed.title'), 'payment-disputed');
});

test('boost', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider, needId, quoteId } = await createQuotedNeed(server);
  const { page, network } = await openApp(provider, `/needs/${needId}/boost/${quoteId}`);
  await captureAfterText(page, t('payment:boost.headline'), 'boost-ready');

  await pressButton(page, /2[.,]99/);
  await pressButton(page, 'Fail');
  await captureAfterText(page, t('payment:boost.state.failed.title'), 'boost-failed');

  await network.failRequests(/\/boost\/confirm$/);
  await pressButton(page, t('common:action.retry'));
  await pressButton(page, 'Succeed');
  await captureAfterText(page, t('payment:boost.state.unconfirmed.title'), 'boost-unconfirmed');

  await network.goOnline();
  await pressButton(page, t('common:action.retry'));
  await captureAfterText(page, t('payment:boost.state.boosted.title'), 'boost-boosted');
});

test('boost, kept as a credit', async ({ server, openApp, t }) => {
  const { client, provider, needId, quoteId } = await createQuotedNeed(server);
  const { page } = await openApp(provider, `/needs/${needId}/boost/${quoteId}`);
  await pressButton(page, /2[.,]99/);
  await expect(page.getByRole('button', { name: 'Succeed' })).toBeVisible();
  await client.api.post('/needs/{id}/cancel', { path: { id: needId } });
  await pressButton(page, 'Succeed');
  await captureAfterText(page, t('payment:boost.state.credited.title'), 'boost-credited');

  const nextNeed = await createQuotedNeed(server, { provider });
  const nextApp = await openApp(provider, `/needs/${nextNeed.needId}/boost/${nextNeed.quoteId}`);
  await captureAfterText(nextApp.page, t('payment:boost.useCredit'), 'boost-with-credit');

  await nextNeed.client.api.post('/needs/{id}/cancel', { path: { id: nextNeed.needId } });
  await captureAfterText(nextApp.page, t('payment:boost.state.inactive.title'), 'boost-inactive');
});

test('earnings', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const provider = await createProviderWithEarnings(server);
  const { page } = await openApp(provider, '/profile', { role: 'provider' });
  await captureAfterText(page, t('payment:earnings.paidThisMonth'), 'earnings-summary');

  await page.getByText(t('payment:earnings.paidThisMonth')).click();
  await captureAfterText(page, t('payment:earnings.lastMonths'), 'earnings');
  await scrollToEnd(page);
  await captureScreenshot(page, 'earnings-end');
});

test('earnings, error and empty', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createProvider(), '/earnings', {
    beforeLoad: (app) => app.network.failRequests(/^\/me\/earnings/),
  });
  await captureAfterText(page, t('common:loadError.title'), 'earnings-error');

  await network.goOnline();
  await pressButton(page, t('common:action.retry'));
  await captureAfterText(page, t('payment:earnings.empty.title'), 'earnings-empty');
});

test('savings', async ({ server, openApp, t }) => {
  const { client } = await createPaidNeed(server);
  const { page } = await openApp(client, '/profile');
  await captureAfterText(page, t('payment:savings.title'), 'savings-summary');
});
