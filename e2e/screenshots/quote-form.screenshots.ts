import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { postNeed } from '../support/needs';
import { captureScreenshot, scrollToEnd } from './capture';
import { createMarket } from './market';

const longestTitle =
  'Ολική ανακατασκευή ηλεκτρολογικής εγκατάστασης σε διώροφη μονοκατοικία του 1970.';

test('open need and quote form', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider, needId } = await createMarket(server);
  const { page } = await openApp(provider, `/needs/${needId}`);
  await expect(page.getByText(t('provider:standing.rankLabel'))).toBeVisible();
  await captureScreenshot(page, 'need-provider-open');
  await scrollToEnd(page);
  await captureScreenshot(page, 'need-provider-open-end');

  await pressButton(page, t('provider:detail.editQuote'));
  await captureScreenshot(page, 'quote-form-edit');
  await pressButton(page, t('provider:quoteForm.reuse'));
  await captureScreenshot(page, 'quote-form-messages');
  await pressButton(page, t('action.close'));

  await page.getByLabel(t('provider:quoteForm.amount')).fill('350');
  await pressButton(page, t('provider:quoteForm.update'));
  await captureScreenshot(page, 'quote-form-above-budget');
  await pressButton(page, t('provider:withdraw.action'));
  await captureScreenshot(page, 'quote-form-withdraw');

  await server.advanceClock(96);
  await server.runDueJobs();
  await expect(page.getByText(t('provider:quoteForm.closedTitle'))).toBeVisible();
  await captureScreenshot(page, 'quote-form-closed');
});

test('first quote on a need with the longest title', async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  const needId = await postNeed(client, { title: longestTitle, budgetCents: 10_000_000 });
  const { page, network } = await openApp(await server.createProvider(), '/browse');
  await pressButton(page, t('provider:area.notNow'));
  await captureScreenshot(page, 'browse-long-title');
  await page.getByText(longestTitle).click();
  await expect(page.getByText(t('provider:client.new'))).toBeVisible();
  await captureScreenshot(page, 'need-provider-long-title');

  await pressButton(page, t('provider:detail.quote'));
  await captureScreenshot(page, 'quote-form-new');
  await page.getByLabel(t('provider:quoteForm.amount')).fill('84500');
  await network.goOffline();
  await pressButton(page, t('provider:quoteForm.submit'));
  await captureScreenshot(page, 'quote-form-offline');
  await pressButton(page, t('action.back'));
  await captureScreenshot(page, 'quote-form-discard');

  await network.goOnline();
  await page.reload();
  await expect(page.getByText(t('provider:quoteForm.draftRestored'))).toBeVisible();
  await network.stallRequests(/quotes$/);
  await pressButton(page, t('provider:quoteForm.submit'));
  await captureScreenshot(page, 'quote-form-draft-submitting');

  await client.api.post('/needs/{id}/cancel', { path: { id: needId } });
  await expect(page.getByText(t('provider:quoteForm.submit'))).toBeHidden();
  await captureScreenshot(page, 'quote-form-not-found');
});

for (const verification of ['none', 'pending', 'rejected'] as const) {
  test(`provider whose verification is ${verification}`, async ({ server, openApp, t }) => {
    await postNeed(await server.createAccount());
    const provider = await server.createProvider({ provider: { verification } });
    const { page } = await openApp(provider, '/browse');
    await expect(page.getByText(t(`provider:verification.${verification}.title`))).toBeVisible();
    await captureScreenshot(page, `browse-verification-${verification}`);

    await page.getByText('Αλλαγή θερμοσίφωνα').click();
    await expect(page.getByRole('button', { name: t('provider:detail.quote') })).toBeVisible();
    await captureScreenshot(page, `need-provider-verification-${verification}`);
    await pressButton(page, t('provider:detail.quote'));
    await captureScreenshot(page, `quote-form-verification-${verification}`);
  });
}
