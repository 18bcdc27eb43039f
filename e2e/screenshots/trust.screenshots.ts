import { addDays, set } from 'date-fns';

import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createAwardedNeed, createDoneNeed, createQuotedNeed } from '../support/needs';
import { pickPhoto, uploadPhoto } from '../support/photos';
import { createAgentApi, openDispute, submitDocuments } from '../support/trust';
import { captureAfterText, captureScreenshot, scrollToEnd } from './capture';

test('verification', { tag: '@filled' }, async ({ server, openApp, request, t }) => {
  const agent = await createAgentApi(server, request);
  const provider = await server.createProvider({ provider: { verification: 'none' } });
  const { page } = await openApp(provider, '/verification');
  await captureAfterText(page, t('trust:verification.intro.title'), 'verification-form');
  await scrollToEnd(page);
  await captureScreenshot(page, 'verification-form-end');

  await pressButton(page, t('photos:addTo', { label: t('trust:verification.idPhoto') }));
  await pickPhoto(page, page.getByRole('button', { name: t('photos:gallery') }));
  await expect(page.getByLabel(t('photos:remove', { number: 1 }))).toBeVisible();
  await pressButton(page, t('trust:verification.submit'));
  await captureAfterText(page, t('trust:verification.pending.title'), 'verification-pending');

  const reason = 'Η φωτογραφία είναι θολή και δεν διαβάζεται το όνομα.';
  const firstCaseId = await agent.getOldestCaseId('verifications');
  await agent.decideCase('verifications', firstCaseId, 'reject_verification', reason);
  await captureAfterText(page, reason, 'verification-rejected');

  await submitDocuments(provider);
  const caseId = await agent.getOldestCaseId('verifications');
  await agent.decideCase('verifications', caseId, 'approve_verification');
  await captureAfterText(page, t('trust:verification.verified.title'), 'verification-verified');

  await agent.decideCase('verifications', caseId, 'revoke_verification', 'Η άδεια έχει λήξει.');
  await captureAfterText(page, t('trust:verification.revoked.title'), 'verification-revoked');
});

test('verification without a provider profile', async ({ server, openApp, t }) => {
  const { page } = await openApp(await server.createAccount(), '/verification');
  await captureAfterText(page, t('trust:verification.noProfile.title'), 'verification-no-profile');
});

test('opening and withdrawing a dispute', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client, needId } = await createDoneNeed(server);
  const { page } = await openApp(client, `/needs/${needId}/dispute`);
  await captureAfterText(page, t('trust:disputeForm.notice'), 'dispute-form');
  await pressButton(page, t('trust:disputeForm.submit'));
  await captureAfterText(page, t('trust:disputeForm.reasonRequired'), 'dispute-form-errors');

  await page.getByRole('radio').nth(1).click();
  await page.getByRole('textbox').fill('Ο νέος θερμοσίφωνας στάζει από την πρώτη μέρα.');
  await pressButton(page, t('trust:disputeForm.submit'));
  await captureAfterText(page, t('trust:dispute.steps.opened.own'), 'dispute-open');

  await pressButton(page, t('trust:dispute.withdraw.action'));
  await captureAfterText(page, t('trust:dispute.withdraw.title'), 'dispute-withdraw-sheet');
  await pressButton(page, t('trust:dispute.withdraw.confirm'));
  await captureAfterText(page, t('trust:dispute.viewNeed'), 'dispute-withdrawn');
});

test('answering a dispute', { tag: '@filled' }, async ({ server, openApp, request, t }) => {
  const agent = await createAgentApi(server, request);
  const { client, provider, needId } = await createDoneNeed(server);
  const photos = [await uploadPhoto(client), await uploadPhoto(client, 30)];
  const disputeId = await openDispute(client, needId, photos);
  const { page } = await openApp(provider, `/needs/${needId}`);
  await captureAfterText(page, t('trust:dispute.view'), 'dispute-card');
  await pressButton(page, t('trust:dispute.view'));
  await captureAfterText(page, t('trust:dispute.awaitingOwn'), 'dispute-received');

  await pressButton(page, t('trust:dispute.reply'));
  await page.getByRole('textbox').fill('Η διαρροή είναι στον παλιό σωλήνα, όχι στη σύνδεση.');
  await captureScreenshot(page, 'dispute-reply');
  await pressButton(page, t('trust:reply.submit'));
  await expect(page.getByText(t('trust:dispute.steps.replied.own'))).toBeVisible();

  await agent.decideCase('disputes', disputeId, 'review_dispute');
  await captureAfterText(page, t('trust:dispute.status.in_review.title'), 'dispute-in-review');
  const note = 'Οι φωτογραφίες δείχνουν ότι η διαρροή είναι στην παλιά εγκατάσταση.';
  await agent.decideCase('disputes', disputeId, 'resolve_for_provider', note);
  await captureAfterText(page, note, 'dispute-resolved');
  await scrollToEnd(page);
  await captureScreenshot(page, 'dispute-evidence');
});

test('dispute that the other party opened first', async ({ server, openApp, request, t }) => {
  const agent = await createAgentApi(server, request);
  const { client, provider, needId } = await createAwardedNeed(server);
  const disputeId = await openDispute(client, needId);
  const { page } = await openApp(provider, `/needs/${needId}/dispute`);
  await captureAfterText(page, t('trust:disputeForm.alreadyOpen.title'), 'dispute-form-taken');

  const note = 'Η σύνδεση ήταν μέρος της δουλειάς.';
  await agent.decideCase('disputes', disputeId, 'review_dispute');
  await agent.decideCase('disputes', disputeId, 'resolve_for_client', note);
  await captureAfterText(page, t('trust:disputeForm.unavailable.title'), 'dispute-form-closed');
  await pressButton(page, t('trust:dispute.view'));
  await captureAfterText(page, note, 'dispute-resolved-client');
});

test('dispute that an account deletion caused', async ({ server, openApp, t }) => {
  const dayCount = 24;
  await server.advanceClock(-24 * dayCount);
  const { client, provider, needId } = await createAwardedNeed(server);
  await client.api.post('/me/deletion-request');
  await server.advanceClock(24 * dayCount);
  await server.runDueJobs();
  const { page } = await openApp(provider, `/needs/${needId}`);
  await pressButton(page, t('trust:dispute.view'));
  await captureAfterText(page, t('trust:dispute.escalated'), 'dispute-escalated');
});

test('verification with a failed upload', async ({ server, openApp, t }) => {
  const provider = await server.createProvider({ provider: { verification: 'none' } });
  const { page, network } = await openApp(provider, '/verification');
  await pressButton(page, t('trust:verification.submit'));
  await captureAfterText(page, t('trust:verification.idPhotoMissing'), 'verification-form-errors');
  await network.failRequests(/^\/photos/);
  await pressButton(page, t('photos:addTo', { label: t('trust:verification.idPhoto') }));
  await pickPhoto(page, page.getByRole('button', { name: t('photos:gallery') }));
  await captureAfterText(page, t('trust:photos.failed'), 'verification-upload-failed');
});

test('visit', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client, provider, needId } = await createAwardedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}`);
  await captureAfterText(page, t('visit:empty'), 'visit-empty');
  await pressButton(page, t('visit:propose'));
  await captureAfterText(page, t('visit:sheet.title'), 'visit-sheet');
  await pressButton(page, t('visit:sheet.submit'));
  await captureAfterText(page, t('visit:status.sent'), 'visit-sent');

  const scheduledAt = set(addDays(new Date(), 3), { hours: 9, minutes: 30 }).toISOString();
  await provider.api.put('/needs/{id}/visit', { path: { id: needId }, body: { scheduledAt } });
  await captureAfterText(page, t('visit:status.received'), 'visit-received');
  await pressButton(page, t('visit:confirmLabel'));
  await captureAfterText(page, t('visit:confirmed'), 'visit-confirmed');

  await pressButton(page, t('visit:change'));
  await captureAfterText(page, t('visit:sheet.replacesConfirmed'), 'visit-sheet-change');
  await pressButton(page, new RegExp(`${t('visit:sheet.date')}$`));
  await captureAfterText(page, t('visit:sheet.datePicker'), 'visit-date-picker');
});

test('report and block', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client, provider } = await createQuotedNeed(server);
  const { page } = await openApp(client, `/report/profile/${provider.id}?userId=${provider.id}`);
  await captureAfterText(page, t('trust:report.reason'), 'report');
  await page.getByRole('radio').last().click();
  await pressButton(page, t('trust:report.submit'));
  await captureAfterText(page, t('trust:report.descriptionRequired'), 'report-errors');
  await page.getByRole('textbox').fill('Ζητάει προκαταβολή εκτός εφαρμογής.');
  await pressButton(page, t('trust:report.submit'));
  await captureAfterText(page, t('trust:report.sent.title'), 'report-sent');
  await pressButton(page, t('trust:block.action'));
  await captureAfterText(page, t('trust:block.title'), 'block-sheet');
});

test('blocked users', { tag: '@filled' }, async ({ server, openApp, t }) => {
  const { client, provider } = await createQuotedNeed(server);
  await client.api.put('/me/blocks/{userId}', { path: { userId: provider.id } });
  const { page } = await openApp(client, '/blocked-users');
  await captureAfterText(page, t('trust:blockedUsers.unblock'), 'blocked-users');
  await pressButton(
    page,
    t('trust:blockedUsers.unblockLabel', { name: provider.user.displayName }),
  );
  await captureAfterText(page, t('trust:blockedUsers.empty.title'), 'blocked-users-empty');
});
