import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createAwardedNeed, createCompletedNeed, createQuotedNeed } from '../support/needs';
import { createAgentApi, openDispute } from '../support/trust';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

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

test('payment, refunded after a dispute', async ({ server, openApp, request, t }) => {
  const { client, needId } = await createCompletedNeed(server);
  await server.setPaymentBehavior('charge_then_timeout');
  await client.api.post('/needs/{id}/payments', { path: { id: needId } });
  const disputeId = await openDispute(client, needId);
  const agentApi = await createAgentApi(server, request);
  await agentApi.decideCase('disputes', disputeId, 'review_dispute');
  await agentApi.decideCase('disputes', disputeId, 'resolve_for_client', 'Η διαρροή συνεχίζεται.');
  await server.advanceClock(1);
  await server.runDueJobs();
  const { page } = await openApp(client, `/needs/${needId}/payment`);
  await captureAfterText(page, t('payment:state.cancelled.title'), 'payment-cancelled');

  await pressButton(page, t('needs:action.viewNeed'));
  await captureAfterText(page, t('needs:detail.refunded.message'), 'need-client-refunded');

  await pressButton(page, t('needs:action.receipt'));
  await captureAfterText(page, t('payment:receipt.refunded'), 'receipt-refunded');
});
