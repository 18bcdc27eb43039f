import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { createDoneNeed, createPaidNeed } from '../support/needs';
import type { Account, TestServer } from '../support/server';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

async function createProviderWithEarnings(server: TestServer): Promise<Account> {
  const provider = await server.createProvider();
  const hoursPerMonth = 730;
  const amountsCents = [42_000, 0, 68_000, 55_000, 91_000, 124_050, 0, 76_000, 98_000, 61_500];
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

test('earnings', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const provider = await createProviderWithEarnings(server);
  const { page } = await openApp(provider, '/profile', { role: 'provider' });
  await captureAfterText(page, t('payment:earnings.paidThisMonth'), 'earnings-summary');

  await page.getByText(t('payment:earnings.paidThisMonth')).click();
  await captureAfterText(page, t('payment:earnings.lastMonths'), 'earnings');
  await page.getByRole('img', { name: /420/ }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'earnings-months');
  await scrollToEnd(page);
  await captureScreenshot(page, 'earnings-end');

  await page.getByRole('button', { name: /420/ }).click();
  await captureAfterText(page, t('payment:receipt.reference'), 'receipt-provider');
  await scrollToEnd(page);
  await captureScreenshot(page, 'receipt-provider-end');
});

test('earnings, error, loading and empty', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createProvider(), '/earnings', {
    beforeLoad: (app) => app.network.failRequests(/^\/me\/earnings/),
  });
  await captureAfterText(page, t('common:loadError.title'), 'earnings-error');

  await network.stallRequests(/^\/me\/earnings/);
  await pressButton(page, t('common:action.retry'));
  await captureScreenshot(page, 'earnings-loading');

  await network.goOnline();
  await page.reload();
  await captureAfterText(page, t('payment:earnings.empty.title'), 'earnings-empty');
});

test('savings', async ({ server, openApp, t }) => {
  const { client } = await createPaidNeed(server);
  const { page } = await openApp(client, '/profile');
  await captureAfterText(page, t('payment:savings.title'), 'savings-summary');
});
