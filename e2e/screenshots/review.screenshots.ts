import { expect, test } from '../support/fixtures';
import { createCompletedNeed, createPaidNeed, createQuotedNeed } from '../support/needs';
import type { Account, TestServer } from '../support/server';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

const reviews = [
  { displayName: 'Κατερίνα Λαμπράκη', stars: 3, text: '' },
  { displayName: 'Γιώργος Μανωλάκης', stars: 5, text: 'Βρήκε τη διαρροή σε δέκα λεπτά.' },
  { displayName: 'Δημήτρης Καλογεράκης', stars: 4, text: 'Καλή δουλειά, άργησε λίγο να έρθει.' },
  { displayName: 'Άννα Φραγκάκη', stars: 5, text: 'Θα τον ξανακαλέσω σίγουρα.' },
  {
    displayName: 'Μαρία Σταυράκη',
    stars: 5,
    text: 'Στην ώρα του, καθαρή δουλειά και η τιμή ακριβώς όση η προσφορά.',
  },
];

async function createReviewedProvider(server: TestServer): Promise<Account> {
  const provider = await server.createProvider({
    provider: {
      categories: ['technical', 'home'],
      bio: 'Υδραυλικά και θέρμανση σε όλο το Ηράκλειο από το 2009.',
    },
  });
  for (const { displayName, ...body } of reviews) {
    const client = await server.createAccount({ displayName });
    const { needId } = await createPaidNeed(server, { client, provider });
    await client.api.post('/needs/{id}/reviews', { path: { id: needId }, body });
  }
  return provider;
}

test('provider profile', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const provider = await createReviewedProvider(server);
  const { client, needId } = await createQuotedNeed(server, { provider });
  const { page } = await openApp(client, `/providers/${provider.id}?needId=${needId}`);
  await expect(page.getByText('Μαρία Σ.')).toBeAttached();
  await captureScreenshot(page, 'provider-profile');

  await scrollToEnd(page);
  await captureScreenshot(page, 'provider-profile-end');

  await page.getByRole('button', { name: t('common:action.more') }).click();
  await captureScreenshot(page, 'provider-profile-menu');
});

test('provider profile, new and then deleted', async ({ server, openApp, t }) => {
  const { client, provider } = await createQuotedNeed(server);
  const { page } = await openApp(client, `/providers/${provider.id}`);
  await expect(page.getByText(t('review:profile.noReviews.title'))).toBeVisible();
  await captureScreenshot(page, 'provider-profile-empty');

  await provider.api.post('/me/deletion-request');
  const laterApp = await openApp(client, `/providers/${provider.id}`);
  await expect(laterApp.page.getByText(t('common:notFound.title'))).toBeVisible();
  await captureScreenshot(laterApp.page, 'provider-profile-deleted');
});

test('provider profile, error', async ({ server, openApp, t }) => {
  const { client, provider } = await createQuotedNeed(server);
  const { page } = await openApp(client, `/providers/${provider.id}`, {
    beforeLoad: (app) => app.network.failRequests(/^\/providers\//),
  });
  await captureAfterText(page, t('common:loadError.title'), 'provider-profile-error');
});

test('review, before the payment', async ({ server, openApp, t }) => {
  const { client, needId } = await createCompletedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}/review`);
  await captureAfterText(page, t('review:notAllowed.title'), 'review-not-allowed');
});

test('review', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client, needId } = await createPaidNeed(server);
  const { page } = await openApp(client, `/needs/${needId}/review`);
  await expect(page.getByText(t('review:starsPrompt'))).toBeVisible();
  await captureScreenshot(page, 'review-empty');

  await page.getByRole('button', { name: t('review:publish') }).click();
  await captureScreenshot(page, 'review-invalid');

  await page.getByRole('radio', { name: t('review:star', { count: 4 }) }).click();
  await page
    .getByLabel(t('review:textLabel'))
    .fill('Ήρθε στην ώρα του και άφησε το μπάνιο καθαρό.');
  await captureScreenshot(page, 'review-filled');
});

test('review, editable and then final', async ({ server, openApp, t }) => {
  const { provider, needId } = await createPaidNeed(server);
  const body = { stars: 5, text: 'Όλα όπως στην περιγραφή, πλήρωσε αμέσως.' };
  await provider.api.post('/needs/{id}/reviews', { path: { id: needId }, body });
  const { page } = await openApp(provider, `/needs/${needId}/review`);
  await expect(page.getByRole('heading', { name: t('review:editTitle') })).toBeVisible();
  await captureScreenshot(page, 'review-edit');

  await server.advanceClock(15 * 24);
  await page.getByRole('button', { name: t('review:update') }).click();
  await expect(page.getByText(t('review:locked.title'))).toBeVisible();
  await captureScreenshot(page, 'review-final');
});
