import { expect, test } from '../support/fixtures';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  createQuotedNeed,
  postNeed,
  submitQuote,
  type QuotedNeed,
} from '../support/needs';
import { uploadPhoto } from '../support/photos';
import type { Account, TestServer } from '../support/server';
import { createAgentApi } from '../support/trust';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

const filled = { tag: '@filled' };
const longestTitle =
  'Αντικατάσταση ηλεκτρικού θερμοσίφωνα και σωληνώσεων σε διαμέρισμα πέμπτου ορόφου';

async function boostQuote(provider: Account, quoteId: string): Promise<void> {
  const path = { id: quoteId };
  await provider.api.post('/quotes/{id}/boost', { path });
  const body = { proof: `fake-store:boost:${quoteId}` };
  await provider.api.post('/quotes/{id}/boost/confirm', { path, body });
}

async function createAuction(server: TestServer, client: Account): Promise<QuotedNeed> {
  const photos = [await uploadPhoto(client), await uploadPhoto(client, 30)];
  const need = await createQuotedNeed(server, { client, need: { photos } });
  const boostingProvider = await server.createProvider({ displayName: 'Άννα Καραλή' });
  const boostedQuoteId = await submitQuote(boostingProvider, need.needId, 24_500, '');
  await boostQuote(boostingProvider, boostedQuoteId);
  const displayName = 'Κωνσταντίνος Παπαδημητρακόπουλος';
  await submitQuote(await server.createProvider({ displayName }), need.needId, 28_050);
  return need;
}

test('my needs', filled, async ({ server, openApp }) => {
  const client = await server.createAccount();
  await createDoneNeed(server, {
    client,
    need: { title: 'Βάψιμο σαλονιού', category: 'property_renovation' },
  });
  await postNeed(client, { title: 'Ιδιαίτερα μαθηματικών', category: 'education' });
  await createAuction(server, client);
  await createAwardedNeed(server, {
    client,
    need: { title: 'Γενικός καθαρισμός', category: 'home' },
  });
  await createPaidNeed(server, { client, need: { title: longestTitle } });
  const { page, network } = await openApp(client, '/my-needs');

  await expect(page.getByText('Βάψιμο σαλονιού')).toBeVisible();
  await captureScreenshot(page, 'my-needs');
  await scrollToEnd(page);
  await captureScreenshot(page, 'my-needs-end');
  await network.goOffline();
  await captureScreenshot(page, 'my-needs-offline');
});

test('my needs, without needs', async ({ server, openApp, t }) => {
  const { page, network } = await openApp(await server.createAccount(), '/my-needs', {
    beforeLoad: (app) => app.network.stallRequests(/^\/me\/needs/),
  });
  const retryButton = page.getByRole('button', { name: t('common:action.retry') });

  await expect(page.getByText(t('needs:list.prompt'))).toBeVisible();
  await captureScreenshot(page, 'my-needs-loading');
  await network.failRequests(/^\/me\/needs/);
  await page.reload();
  await expect(retryButton).toBeVisible();
  await captureScreenshot(page, 'my-needs-error');
  await network.goOnline();
  await page.reload();
  await expect(page.getByText(t('needs:list.empty.title'))).toBeVisible();
  await captureScreenshot(page, 'my-needs-empty');
});

test('open need with quotes', filled, async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  const { provider, needId, quoteId } = await createAuction(server, client);
  const { page } = await openApp(client, `/needs/${needId}`);
  const pressButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name }).last().click();
  const captureSheet = async (name: string): Promise<void> => {
    await captureScreenshot(page, `need-client-${name}`);
    await pressButton(t('common:action.close'));
  };

  await expect(page.getByText('Άννα Καραλή')).toBeVisible();
  await captureScreenshot(page, 'need-client-open');
  await pressButton(t('needs:quote.orderQuestion'));
  await captureSheet('quote-order');
  await pressButton(t('needs:detail.descriptionWithPhotos', { count: 2 }));
  await captureScreenshot(page, 'need-client-description');

  await pressButton(t('common:action.more'));
  await captureScreenshot(page, 'need-client-menu');
  await pressButton(t('needs:action.cancel'));
  await expect(page.getByText(t('needs:cancel.title'))).toBeVisible();
  await captureSheet('cancel');

  await scrollToEnd(page);
  await captureScreenshot(page, 'need-client-open-end');
  await pressButton(/210.*Νίκος Παππάς/);
  await captureScreenshot(page, 'need-client-accept');
  await provider.api.patch('/quotes/{id}', {
    path: { id: quoteId },
    body: { amountCents: 25_000 },
  });
  await page.getByRole('dialog').getByRole('button', { name: /210/ }).click();
  const acceptButton = page.getByRole('dialog').getByRole('button', { name: /250/ });
  await expect(acceptButton).toBeVisible();
  await captureScreenshot(page, 'need-client-price-changed');
  await provider.api.post('/quotes/{id}/withdraw', { path: { id: quoteId } });
  await acceptButton.click();
  await expect(page.getByText(t('needs:accept.unavailableTitle'))).toBeVisible();
  await captureSheet('quote-withdrawn');
});

test('open need without quotes', async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  const needId = await postNeed(client, { title: longestTitle });
  const { page } = await openApp(client, `/needs/${needId}`);

  await expect(page.getByText(t('needs:detail.waiting.title'))).toBeVisible();
  await captureScreenshot(page, 'need-client-waiting');
  await scrollToEnd(page);
  await captureScreenshot(page, 'need-client-waiting-end');
  await server.advanceClock(25);
  await server.runDueJobs();
  await page.getByRole('button', { name: t('needs:action.raiseBudget') }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'need-client-suggestion');
  await page.getByRole('button', { name: t('needs:action.raiseBudget') }).click();
  await captureScreenshot(page, 'need-client-raise-budget');
  await page.getByRole('button', { name: t('common:action.close') }).click();
  await server.advanceClock(72);
  await server.runDueJobs();
  await expect(page.getByText(t('needs:detail.closed.expired.title'))).toBeVisible();
  await captureScreenshot(page, 'need-client-expired');
});

test('awarded need, through to the review', filled, async ({ server, openApp, t }) => {
  const { client, provider, needId } = await createAwardedNeed(server);
  const path = { id: needId };
  const { page } = await openApp(client, `/needs/${needId}`);

  await expect(page.getByText('30%', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'need-client-awarded');
  await provider.api.post('/needs/{id}/mark-done', { path });
  const receiveButton = page.getByRole('button', { name: t('needs:action.markReceived') });
  await expect(receiveButton).toBeVisible();
  await captureScreenshot(page, 'need-client-done');
  await receiveButton.click();
  await captureScreenshot(page, 'need-client-mark-received');
  await page.getByRole('button', { name: t('needs:receive.notYet') }).click();

  await client.api.post('/needs/{id}/mark-received', { path });
  await expect(receiveButton).toBeHidden();
  await captureScreenshot(page, 'need-client-completed');
  await client.api.post('/needs/{id}/payments', { path });
  await expect(page.getByRole('button', { name: t('needs:action.review') })).toBeVisible();
  await captureScreenshot(page, 'need-client-paid');

  const reviewPath = '/needs/{id}/reviews';
  await client.api.post(reviewPath, {
    path,
    body: { stars: 5, text: 'Στην ώρα του και καθαρός.' },
  });
  await provider.api.post(reviewPath, { path, body: { stars: 5, text: 'Άψογη συνεννόηση.' } });
  await expect(page.getByText('Άψογη συνεννόηση.')).toBeVisible();
  await page.getByText('Άψογη συνεννόηση.').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'need-client-reviewed');
});

test('disputed need', async ({ server, openApp, t }) => {
  const { client, provider, needId } = await createCompletedNeed(server);
  const body = { reason: 'price', description: 'Η πληρωμή εκκρεμεί εδώ και μέρες.' } as const;
  await provider.api.post('/needs/{id}/disputes', { path: { id: needId }, body });
  const { page } = await openApp(client, `/needs/${needId}`);

  await expect(page.getByText(t('needs:timeline.title'), { exact: true })).toBeVisible();
  await captureScreenshot(page, 'need-client-disputed');
  await scrollToEnd(page);
  await captureScreenshot(page, 'need-client-disputed-end');
});

test('cancelled need', async ({ server, openApp, t }) => {
  const { client, needId } = await createQuotedNeed(server);
  await client.api.post('/needs/{id}/cancel', { path: { id: needId } });
  const { page } = await openApp(client, `/needs/${needId}`);

  await expect(page.getByText(t('needs:detail.closed.cancelled.title'))).toBeVisible();
  await captureScreenshot(page, 'need-client-cancelled');
});

test('hidden need', async ({ server, openApp, request, t }) => {
  const { client, provider, needId } = await createQuotedNeed(server);
  const { id: reportId } = await provider.api.post('/reports', {
    body: { targetType: 'need', targetId: needId, reason: 'spam' },
  });
  const agentApi = await createAgentApi(server, request);
  await agentApi.decideCase('reports', reportId, 'hide_content', 'Διαφημίζει άλλη υπηρεσία.');
  const { page } = await openApp(client, `/needs/${needId}`);

  await captureAfterText(page, t('needs:detail.hidden.title'), 'need-client-hidden');
});

test('need that does not load', async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  await postNeed(client, { title: 'Βάψιμο σαλονιού' });
  const { page, network } = await openApp(client, '/my-needs');

  await network.failRequests(/^\/needs\//);
  await page.getByText('Βάψιμο σαλονιού').click();
  await captureAfterText(page, t('common:loadError.title'), 'need-error');
  await network.stallRequests(/^\/needs\//);
  await page.getByRole('button', { name: t('common:action.retry') }).click();
  await captureScreenshot(page, 'need-loading');
  await network.goOffline();
  await captureAfterText(page, t('common:offline.message'), 'need-offline');
});
