import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  createQuotedNeed,
  postNeed,
  submitQuote,
} from '../support/needs';
import type { Account, TestServer } from '../support/server';
import { captureScreenshot, scrollToEnd } from './capture';

const providerInput = {
  provider: { categories: ['technical' as const, 'property_renovation' as const, 'home' as const] },
};

async function createMarket(server: TestServer): Promise<{ provider: Account; needId: string }> {
  const provider = await server.createProvider(providerInput);
  const competitor = await server.createProvider(providerInput);
  const { client } = await createPaidNeed(server, { provider: competitor });

  const cleaningId = await postNeed(client, {
    title: 'Καθαρισμός μετά από μετακόμιση σε διαμέρισμα τρίτου ορόφου χωρίς ασανσέρ',
    category: 'home',
    budgetCents: 14_000,
  });
  await submitQuote(provider, cleaningId, 12_000, 'Με δικά μου υλικά, σε μία ημέρα.');
  const tilingId = await postNeed(client, {
    title: 'Πλακάκια μπάνιου',
    category: 'property_renovation',
    budgetCents: 140_000,
    deadlineDays: 1,
    lat: 35.2367,
    lng: 25.1597,
  });
  await submitQuote(competitor, tilingId, 109_000);
  const { needId } = await createQuotedNeed(server, { client, provider, amountCents: 24_500 });
  await submitQuote(competitor, needId, 21_000);
  await submitQuote(await server.createProvider(), needId, 28_000);
  await postNeed(client, {
    title: 'Συντήρηση κλιματιστικού',
    budgetCents: 9000,
    deadlineDays: 5,
    lat: 35.3128,
    lng: 25.3139,
  });
  return { provider, needId };
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

test('browse', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider } = await createMarket(server);
  const { page } = await openApp(provider, '/browse');
  await expect(page.getByText('Πλακάκια μπάνιου')).toBeVisible();
  await captureScreenshot(page, 'browse-location-prompt');

  await pressButton(page, t('provider:area.notNow'));
  await captureScreenshot(page, 'browse');

  await pressButton(page, t('provider:area.label', { area: '' }));
  await captureScreenshot(page, 'browse-area');
  await pressButton(page, t('action.close'));

  await pressButton(page, t('provider:browse.showMap'));
  await captureScreenshot(page, 'browse-map');
  await page
    .getByText(/^\+\d$/)
    .first()
    .click();
  await captureScreenshot(page, 'browse-map-selected');

  await pressButton(page, t('provider:browse.showList'));
  await page.getByPlaceholder(t('provider:browse.search')).fill('πιάνο');
  await expect(page.getByText(t('provider:browse.noMatchesTitle'))).toBeVisible();
  await captureScreenshot(page, 'browse-no-matches');
});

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
});

test('my quotes and awarded needs', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { provider } = await createMarket(server);
  const titles = {
    paid: 'Διαρροή στην κουζίνα',
    completed: 'Αλλαγή ηλεκτρικού πίνακα',
    done: 'Τοποθέτηση πλυντηρίου',
    awarded: 'Επισκευή καλοριφέρ',
    lost: 'Απόφραξη νιπτήρα',
  };
  await createPaidNeed(server, { provider, need: { title: titles.paid } });
  await createCompletedNeed(server, { provider, need: { title: titles.completed } });
  await createDoneNeed(server, { provider, need: { title: titles.done } });
  await createAwardedNeed(server, { provider, need: { title: titles.awarded } });
  const { client, needId, quoteId } = await createQuotedNeed(server, {
    need: { title: titles.lost },
  });
  await submitQuote(provider, needId, 23_500);
  await client.api.post('/needs/{id}/accept', {
    path: { id: needId },
    body: { quoteId, expectedAmountCents: 21_000 },
  });

  const { page } = await openApp(provider, '/my-quotes');
  await expect(page.getByText(titles.awarded)).toBeVisible();
  await captureScreenshot(page, 'my-quotes');

  for (const state of ['awarded', 'paid', 'done', 'completed', 'lost'] as const) {
    if (state === 'lost') {
      await scrollToEnd(page);
      await captureScreenshot(page, 'my-quotes-end');
    }
    await pressButton(page, titles[state]);
    await expect(page.getByRole('button', { name: t('action.more') })).toBeVisible();
    await captureScreenshot(page, `need-provider-${state}`);
    await pressButton(page, t('action.back'));
  }
});

test('first quote on a need with a long title', async ({ server, openApp, t }) => {
  const needId = await postNeed(await server.createAccount(), {
    title: 'Ολική ανακατασκευή ηλεκτρολογικής εγκατάστασης σε διώροφη μονοκατοικία του 1970',
    budgetCents: 10_000_000,
  });
  const { page } = await openApp(await server.createProvider(), `/needs/${needId}`);
  await expect(page.getByText(t('provider:client.new'))).toBeVisible();
  await captureScreenshot(page, 'need-provider-long-title');

  await pressButton(page, t('provider:detail.quote'));
  await captureScreenshot(page, 'quote-form-new');
});

test('unverified provider', async ({ server, openApp, t }) => {
  const provider = await server.createProvider({ provider: { verification: 'pending' } });
  await postNeed(await server.createAccount());
  const { page } = await openApp(provider, '/browse');
  await expect(page.getByText('Αλλαγή θερμοσίφωνα')).toBeVisible();
  await captureScreenshot(page, 'browse-unverified');

  await pressButton(page, 'Αλλαγή θερμοσίφωνα');
  await expect(page.getByRole('button', { name: t('provider:detail.quote') })).toBeVisible();
  await captureScreenshot(page, 'need-provider-unverified');
  await pressButton(page, t('provider:detail.quote'));
  await captureScreenshot(page, 'quote-form-unverified');
});

test('empty lists', async ({ server, openApp, t }) => {
  const { page } = await openApp(await server.createProvider(), '/browse');
  await pressButton(page, t('provider:area.notNow'));
  await expect(page.getByText(t('provider:browse.emptyTitle'))).toBeVisible();
  await captureScreenshot(page, 'browse-empty');

  await pressButton(page, t('provider:area.edit'));
  await captureScreenshot(page, 'provider-profile-form-edit');
  await pressButton(page, t('action.back'));

  await page.getByText(t('tabs.myQuotes')).click();
  await expect(page.getByText(t('provider:myQuotes.emptyTitle'))).toBeVisible();
  await captureScreenshot(page, 'my-quotes-empty');
});

test('browse, loading', async ({ server, openApp, t }) => {
  const { page } = await openApp(await server.createProvider(), '/browse', {
    beforeLoad: ({ network }) => network.stallRequests(/^\/needs/),
  });
  await expect(page.getByText(t('provider:browse.title'))).toBeVisible();
  await captureScreenshot(page, 'browse-loading');
});

test('browse, failed', async ({ server, openApp, t }) => {
  const { page } = await openApp(await server.createProvider(), '/browse', {
    beforeLoad: ({ network }) => network.failRequests(/^\/needs/),
  });
  await expect(page.getByRole('button', { name: t('action.retry') })).toBeVisible();
  await captureScreenshot(page, 'browse-error');
});

test('becoming a provider', async ({ server, openApp, t }) => {
  const { page } = await openApp(await server.createAccount(), '/provider-profile');
  await expect(page.getByText(t('provider:profileForm.intro'))).toBeVisible();
  await captureScreenshot(page, 'provider-profile-form');

  await pressButton(page, t('action.continue'));
  await captureScreenshot(page, 'provider-profile-form-errors');
  await scrollToEnd(page);
  await captureScreenshot(page, 'provider-profile-form-end');
});
