import { el } from '../../server/backoffice/src/i18n/el';
import { en } from '../../server/backoffice/src/i18n/en';
import {
  confirmDecision,
  createApplicant,
  createDispute,
  createReport,
  desktopViewport,
  exchangeMessages,
  openBackoffice,
  submitSubject,
} from '../support/backoffice';
import { pressButton } from '../support/buttons';
import { expect, test as baseTest } from '../support/fixtures';
import { captureAfterText, captureScreenshot } from './capture';

const test = baseTest.extend<{
  texts: typeof en;
  capturePage(name: string): Promise<void>;
  openLink(name: string): Promise<void>;
}>({
  viewport: desktopViewport,
  locale: ({ language }, provide) => provide(language),
  texts: ({ language }, provide) => provide({ el, en }[language]),
  capturePage: ({ page }, provide) =>
    provide(async (name) => {
      await expect(page.getByRole('progressbar')).toBeHidden();
      await page.waitForFunction(() => [...document.images].every((image) => image.complete));
      await captureScreenshot(page, `backoffice-${name}`);
    }),
  openLink: ({ page }, provide) => provide((name) => page.getByRole('link', { name }).click()),
});

const reason = 'Η φωτογραφία είναι θολή και δεν διαβάζεται το όνομα.';

test('sign-in', async ({ server, page, capturePage }) => {
  await page.goto(`${server.url}/backoffice/`);
  await page.getByText('Support agent').waitFor();
  await capturePage('sign-in');
  await submitSubject(page, '108204268033311374519');
  await page.getByRole('alert').waitFor();
  await capturePage('sign-in-refused');
});

test(
  'verifications',
  { tag: '@filled' },
  async ({ server, page, texts, capturePage, openLink }) => {
    await server.advanceClock(-60);
    for (const name of [
      'Στέλιος Βασιλάκης',
      'Άννα Καραλή',
      'Κωνσταντίνα Παπαδημητρακοπούλου',
      'Γιώργος Μανάς',
    ]) {
      await createApplicant(server, name);
      await server.advanceClock(15);
    }
    await openBackoffice(page, server, '/');
    await capturePage('verifications');
    await openLink('Στέλιος');
    await capturePage('verification');
    await pressButton(page, texts.actions.reject_verification.label);
    await page.keyboard.press('Control+Enter');
    await capturePage('verification-reject');
    await page.keyboard.press('Escape');
    await confirmDecision(page, texts.actions.reject_verification.label, reason);
    await page.goBack();
    await pressButton(page, texts.photos.rotate);
    await capturePage('verification-rejected');
    await openLink(texts.audit.title);
    await capturePage('audit-log');
  },
);

test('disputes', { tag: '@filled' }, async ({ server, page, texts, capturePage, openLink }) => {
  await server.advanceClock(-20);
  await exchangeMessages(page, await createDispute(server));
  await server.advanceClock(20);
  await createDispute(server, { need: { title: 'Βάψιμο σαλονιού και διαδρόμου' } });
  await openBackoffice(page, server, '/disputes');
  await capturePage('disputes');
  await openLink('Αλλαγή θερμοσίφωνα');
  await pressButton(page, texts.actions.review_dispute.label);
  await page.getByText(texts.dispute.events.in_review).waitFor();
  await capturePage('dispute');
  await page.getByText('Μόνο τα σπιράλ').scrollIntoViewIfNeeded();
  await capturePage('dispute-end');
  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .first()
    .click();
  await capturePage('dispute-photo');
  await page.keyboard.press('Escape');
  await pressButton(page, texts.actions.resolve_for_client.label);
  await page.route('**/decisions', (route) => route.abort());
  await page.getByRole('textbox').fill('Η σύνδεση ήταν μέρος της δουλειάς.');
  await page.keyboard.press('Control+Enter');
  await page.getByRole('alert').waitFor();
  await capturePage('dispute-resolve-failed');
});

test('reports', { tag: '@filled' }, async ({ server, page, texts, capturePage, openLink }) => {
  await createReport(server);
  await openBackoffice(page, server, '/reports');
  await capturePage('reports');
  await openLink('Κώστας Δρόσος');
  await capturePage('report');
  await pressButton(page, texts.actions.suspend_author.label);
  await capturePage('report-suspend');
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 390, height: 844 });
  await capturePage('report-narrow');
});

test('a lifted suspension', async ({ server, page, texts, capturePage, openApp }) => {
  const { author, reportId } = await createReport(server);
  await openBackoffice(page, server, `/reports/${reportId}`);
  await confirmDecision(
    page,
    texts.actions.suspend_author.label,
    'Ζητάει προκαταβολή για εγγραφή.',
  );
  await page.goBack();
  await capturePage('report-suspended');
  await pressButton(page, texts.actions.lift_suspension.label);
  await capturePage('report-lift');
  await page.keyboard.press('Escape');
  await confirmDecision(page, texts.actions.lift_suspension.label, 'Η αναστολή έγινε κατά λάθος.');
  await capturePage('report-lifted');
  await page.goto(`${server.url}/backoffice/reports?status=suspension_lifted`);
  await page.getByRole('row').nth(1).waitFor();
  await capturePage('reports-lifted');

  const { page: authorPage } = await openApp(author, '/notifications');
  await authorPage.setViewportSize({ width: 320, height: 568 });
  await captureAfterText(authorPage, 'κατά λάθος', 'notifications-suspension-lifted');
});

test("an agent's own case", async ({ server, page, capturePage }) => {
  const client = await server.createAccount({ isAgent: true });
  const { disputeId } = await createDispute(server, { client });
  await openBackoffice(page, server, `/disputes/${disputeId}`, client);
  await capturePage('dispute-own');
});

test('a queue of 100 cases', async ({ server, page, texts, capturePage }) => {
  const { needId } = await createReport(server);
  for (let index = 1; index < 100; index++) {
    const { api } = await server.createProvider();
    await api.post('/reports', { body: { targetType: 'need', targetId: needId, reason: 'spam' } });
  }
  await openBackoffice(page, server, '/reports');
  await page.getByRole('button', { name: texts.queue.loadMore }).scrollIntoViewIfNeeded();
  await capturePage('queue-long');
  await page.getByRole('row').nth(1).click();
  await capturePage('report-repeated');
});

test('states', async ({ server, page, texts, capturePage, openLink }) => {
  await openBackoffice(page, server, '/unknown');
  await capturePage('not-found');
  await openLink(texts.verification.queueTitle);
  await capturePage('queue-empty');
  await pressButton(page, texts.statusFilter.revoked);
  await capturePage('queue-no-match');
  await openLink(texts.audit.title);
  await capturePage('audit-log-empty');
  await page.route('**/api/reports', (route) => route.abort());
  await openLink(texts.report.queueTitle);
  await capturePage('queue-error');
  await page.route('**/api/disputes', () => undefined);
  await openLink(texts.dispute.queueTitle);
  await captureScreenshot(page, 'backoffice-queue-loading');
});
