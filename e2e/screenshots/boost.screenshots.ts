import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createQuotedNeed } from '../support/needs';
import { captureAfterText } from './capture';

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
