import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  createQuotedNeed,
  submitQuote,
  type NeedOptions,
} from '../support/needs';
import type { Account, TestServer } from '../support/server';
import { createAgentApi, openDispute } from '../support/trust';
import { captureScreenshot, scrollToEnd } from './capture';
import { createMarket } from './market';

const titles = {
  awarded: 'Επισκευή καλοριφέρ',
  done: 'Τοποθέτηση πλυντηρίου',
  completed: 'Αλλαγή ηλεκτρικού πίνακα',
  paid: 'Διαρροή στην κουζίνα',
  disputed: 'Αλλαγή μπαταρίας μπάνιου',
  refunded: 'Επισκευή ρολού',
  lost: 'Απόφραξη νιπτήρα',
  cancelled: 'Νέα πρίζα στο μπαλκόνι',
  expired: 'Έλεγχος λέβητα',
  withdrawn: 'Καθαρισμός ηλιακού',
};

type NeedState = keyof typeof titles;

async function openNeed(page: Page, state: NeedState): Promise<void> {
  await page.getByRole('button', { name: titles[state] }).click();
  await expect(page.getByRole('heading', { name: titles[state] })).toBeVisible();
}

async function createClosedQuotes(server: TestServer, provider: Account): Promise<void> {
  const getOptions = (state: NeedState): NeedOptions => ({
    provider,
    need: { title: titles[state] },
  });
  await server.advanceClock(-96);
  await createQuotedNeed(server, getOptions('expired'));
  await server.advanceClock(96);
  await server.runDueJobs();

  const cancelled = await createQuotedNeed(server, getOptions('cancelled'));
  await cancelled.client.api.post('/needs/{id}/cancel', { path: { id: cancelled.needId } });
  const withdrawn = await createQuotedNeed(server, getOptions('withdrawn'));
  await provider.api.post('/quotes/{id}/withdraw', { path: { id: withdrawn.quoteId } });
  const lost = await createQuotedNeed(server, { need: { title: titles.lost } });
  await submitQuote(provider, lost.needId, 23_500);
  await lost.client.api.post('/needs/{id}/accept', {
    path: { id: lost.needId },
    body: { quoteId: lost.quoteId, expectedAmountCents: lost.amountCents },
  });
}

test('my quotes and won needs', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider } = await createMarket(server);
  const paid = await createPaidNeed(server, { provider, need: { title: titles.paid } });
  await paid.client.api.post('/needs/{id}/reviews', {
    path: { id: paid.needId },
    body: { stars: 5, text: 'Ήρθε στην ώρα του και άφησε τον χώρο καθαρό.' },
  });
  await createCompletedNeed(server, { provider, need: { title: titles.completed } });
  await createDoneNeed(server, { provider, need: { title: titles.done } });
  await createAwardedNeed(server, { provider, need: { title: titles.awarded } });
  const { page, network } = await openApp(provider, '/my-quotes');
  await expect(page.getByText(titles.awarded)).toBeVisible();
  await captureScreenshot(page, 'my-quotes');

  for (const state of ['awarded', 'paid', 'done', 'completed'] as const) {
    await openNeed(page, state);
    await captureScreenshot(page, `need-provider-${state}`);
    await pressButton(page, t('action.back'));
  }

  await network.goOffline();
  await captureScreenshot(page, 'my-quotes-offline');
  await openNeed(page, 'completed');
  await scrollToEnd(page);
  await captureScreenshot(page, 'need-provider-offline-end');
});

test('marking the work done', async ({ server, openApp, t }) => {
  const { provider, needId } = await createAwardedNeed(server);
  const { page, network } = await openApp(provider, `/needs/${needId}`);
  await pressButton(page, t('action.more'));
  await captureScreenshot(page, 'need-provider-menu');
  await pressButton(page, t('action.close'));
  await pressButton(page, t('provider:detail.markDone'));
  await captureScreenshot(page, 'need-provider-mark-done');

  await network.goOffline();
  await pressButton(page, t('provider:detail.markDoneConfirm'));
  await captureScreenshot(page, 'need-provider-mark-done-offline');
});

test('closed quotes', async ({ server, openApp, t }) => {
  const provider = await server.createProvider();
  await createClosedQuotes(server, provider);
  const { page } = await openApp(provider, '/my-quotes');
  await expect(page.getByText(titles.lost)).toBeVisible();
  await captureScreenshot(page, 'my-quotes-history');

  for (const state of ['lost', 'withdrawn', 'cancelled', 'expired'] as const) {
    await openNeed(page, state);
    await captureScreenshot(page, `need-provider-${state}`);
    await pressButton(page, t('action.back'));
  }
  await captureScreenshot(page, 'my-quotes-history-end');
});

test('disputed needs', async ({ server, openApp, request, t }) => {
  const provider = await server.createProvider();
  const refunded = await createDoneNeed(server, { provider, need: { title: titles.refunded } });
  const disputeId = await openDispute(refunded.client, refunded.needId);
  const agent = await createAgentApi(server, request);
  await agent.decideCase('disputes', disputeId, 'review_dispute');
  await agent.decideCase('disputes', disputeId, 'resolve_for_client', 'Η δουλειά δεν έγινε.');
  const disputed = await createDoneNeed(server, { provider, need: { title: titles.disputed } });
  await openDispute(disputed.client, disputed.needId);
  const { page } = await openApp(provider, '/my-quotes');
  await expect(page.getByText(titles.disputed)).toBeVisible();
  await captureScreenshot(page, 'my-quotes-disputed');

  for (const state of ['disputed', 'refunded'] as const) {
    await openNeed(page, state);
    await captureScreenshot(page, `need-provider-${state}`);
    await pressButton(page, t('action.back'));
  }
});

test('my quotes without data', async ({ server, openApp, t }) => {
  const provider = await server.createProvider();
  const { page, network } = await openApp(provider, '/my-quotes', {
    beforeLoad: (app) => app.network.failRequests(/^\/me\/quotes/),
  });
  await expect(page.getByRole('button', { name: t('action.retry') })).toBeVisible();
  await captureScreenshot(page, 'my-quotes-error');

  await network.stallRequests(/^\/me\/quotes/);
  await pressButton(page, t('action.retry'));
  await captureScreenshot(page, 'my-quotes-loading');

  await network.goOnline();
  await expect(page.getByText(t('provider:myQuotes.emptyTitle'))).toBeVisible();
  await captureScreenshot(page, 'my-quotes-empty');
});
