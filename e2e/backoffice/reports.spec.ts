import {
  confirmDecision,
  createReport,
  desktopViewport,
  openBackoffice,
} from '../support/backoffice';
import { expect, test } from '../support/fixtures';

const reason = 'Asking for money in advance is not allowed.';

test.beforeEach(({ page }) => page.setViewportSize(desktopViewport));

test('dismissing a report leaves the need open', async ({ server, page }) => {
  const { reporter, needId, reportId } = await createReport(server);
  await openBackoffice(page, server, `/reports/${reportId}`);

  await confirmDecision(page, 'Dismiss');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect((await reporter.api.get('/needs/{id}', { path: { id: needId } })).status).toBe('open');
});

test('hiding a need shows its author the reason', async ({ server, page, openApp }) => {
  const { author, needId, reportId } = await createReport(server);
  await openBackoffice(page, server, `/reports/${reportId}`);

  await confirmDecision(page, 'Hide content', reason);

  const { page: authorPage } = await openApp(author, `/needs/${needId}`);
  await expect(authorPage.getByText(reason)).toBeVisible();
});

test('suspending the author shows them the reason', async ({ server, page, openApp }) => {
  const { author, reportId } = await createReport(server);
  await openBackoffice(page, server, `/reports/${reportId}`);

  await confirmDecision(page, 'Suspend author', reason);

  const { page: authorPage } = await openApp(author, '/profile');
  await expect(authorPage.getByText(reason).filter({ visible: true })).toBeVisible();
});

test('lifting a suspension tells the author why', async ({ server, page, openApp }) => {
  const { author, reportId } = await createReport(server);
  await openBackoffice(page, server, `/reports/${reportId}`);
  await confirmDecision(page, 'Suspend author', reason);
  await page.goBack();

  await confirmDecision(page, 'Lift suspension', 'We suspended the wrong account.');

  const { page: authorPage } = await openApp(author, '/notifications');
  await expect(authorPage.getByText('We suspended the wrong account.')).toBeVisible();
});

test('shows an excerpt of the content in the queue', async ({ server, page }) => {
  await createReport(server);

  await openBackoffice(page, server, '/reports');

  await expect(page.getByRole('cell', { name: /^Εύκολα χρήματα από το σπίτι/ })).toBeVisible();
});

test('keeps a filter in the URL of a case', async ({ server, page }) => {
  const { reportId } = await createReport(server);
  await openBackoffice(page, server, '/reports');

  await page.getByLabel('Reason').selectOption('Scam');
  await expect(page).toHaveURL(/reason=fraud/);
  await page.getByRole('link', { name: 'Κώστας Δρόσος' }).click();

  await expect(page).toHaveURL(`${server.url}/backoffice/reports/${reportId}?reason=fraud`);
});

test('shows the next page of a long queue', async ({ server, page }) => {
  const { needId } = await createReport(server);
  for (let index = 0; index < 20; index++) {
    const { api } = await server.createProvider();
    await api.post('/reports', { body: { targetType: 'need', targetId: needId, reason: 'spam' } });
  }
  await openBackoffice(page, server, '/reports');

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByRole('link', { name: 'Κώστας Δρόσος' })).toHaveCount(21);
});
