import { addDays, setHours, startOfHour } from 'date-fns';

import { getChatPath, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createAwardedNeed, createQuotedNeed } from '../support/needs';
import { captureScreenshot } from './capture';

test('messages and chat', { tag: '@filled' }, async ({ server, openApp, t, page: blankPage }) => {
  const client = await server.createAccount();
  await server.advanceClock(-24);
  await createQuotedNeed(server, {
    client,
    provider: await server.createProvider({ displayName: 'Κωνσταντίνα Παπαδημητρακοπούλου' }),
    need: { title: 'Έλεγχος ηλεκτρικού πίνακα και νέες πρίζες σε διαμέρισμα' },
    amountCents: 14_000,
  });
  const need = await createQuotedNeed(server, { client });
  await sendMessage(blankPage, need, need.provider, 'Καλημέρα! Πόσα λίτρα είναι ο παλιός;');
  await server.advanceClock(24);
  await sendMessage(blankPage, need, client, '80 λίτρα, είναι στο πατάρι του μπάνιου.');
  await sendMessage(
    blankPage,
    need,
    need.provider,
    'Τέλεια. Θέλει περίπου δύο ώρες. Βολεύει αύριο στις 10;',
  );

  const { page, network } = await openApp(client, '/messages');
  const threadRow = page.getByRole('button', { name: /Νίκος Παππάς/ });
  await expect(threadRow).toBeVisible();
  await captureScreenshot(page, 'messages-filled');

  await threadRow.click();
  const receivedMessage = page.getByRole('button', { name: /^Τέλεια/ });
  await expect(receivedMessage).toBeVisible();
  await expect(page.getByText(t('chat:quote.lowest'))).toBeVisible();
  await captureScreenshot(page, 'chat-filled');

  await receivedMessage.click();
  await captureScreenshot(page, 'chat-message-sheet');
  await page.getByRole('button', { name: t('common:action.close') }).click();
  await page.getByRole('button', { name: t('common:action.more') }).click();
  await captureScreenshot(page, 'chat-menu');
  await page.getByRole('button', { name: t('common:action.close') }).click();

  await network.goOffline();
  await page.getByRole('textbox').fill('Ναι, θα είμαι σπίτι.');
  await page.getByRole('button', { name: t('common:action.send') }).click();
  await captureScreenshot(page, 'chat-offline');

  await need.provider.api.put('/me/blocks/{userId}', { path: { userId: client.id } });
  await network.goOnline();
  await expect(page.getByText(t('errors:chat_closed'))).toBeVisible();
  await captureScreenshot(page, 'chat-closed');
  await page.getByText(t('chat:mark.failed')).click();
  await captureScreenshot(page, 'chat-failed-sheet');
});

test('chat of a provider', async ({ server, openApp, t }) => {
  const need = await createAwardedNeed(server);
  const scheduledAt = startOfHour(setHours(addDays(new Date(), 2), 10)).toISOString();
  await need.client.api.put('/needs/{id}/visit', {
    path: { id: need.needId },
    body: { scheduledAt },
  });
  await createQuotedNeed(server, {
    provider: need.provider,
    need: { title: 'Διαρροή στην κουζίνα' },
  });

  const { page, network } = await openApp(need.provider, getChatPath(need));
  await expect(page.getByText(t('chat:start.title'))).toBeVisible();
  await captureScreenshot(page, 'chat-empty-with-visit');

  await page.getByRole('textbox').fill('Καλημέρα! '.repeat(201));
  await captureScreenshot(page, 'chat-too-long');

  await page.getByRole('button', { name: t('common:action.back') }).click();
  await page.getByRole('tab', { name: t('common:tabs.messages') }).click();
  await captureScreenshot(page, 'messages-provider');

  await page.getByRole('button', { name: /Διαρροή στην κουζίνα/ }).click();
  await network.goOffline();
  await page.getByRole('textbox').fill('Μπορώ να περάσω αύριο το πρωί.');
  await page.getByRole('button', { name: t('common:action.send') }).click();
  await captureScreenshot(page, 'chat-anonymous-client');
  await page.getByRole('button', { name: t('common:action.back') }).click();
  await captureScreenshot(page, 'messages-offline');
});

test('messages without data', async ({ server, openApp, t }) => {
  const client = await server.createAccount();
  const { page, network } = await openApp(client, '/messages', {
    beforeLoad: (app) => app.network.failRequests(/threads/),
  });
  const retryButton = page.getByRole('button', { name: t('common:action.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreenshot(page, 'messages-error');

  await network.stallRequests(/threads/);
  await retryButton.click();
  await captureScreenshot(page, 'messages-loading');

  await network.goOnline();
  await expect(page.getByText(t('chat:empty.title'))).toBeVisible();
  await captureScreenshot(page, 'messages-empty');

  await createQuotedNeed(server, { client });
  const threadRow = page.getByRole('button', { name: /Νίκος Παππάς/ });
  await expect(threadRow).toBeVisible();
  await network.failRequests(/messages$/);
  await threadRow.click();
  await expect(retryButton).toBeVisible();
  await captureScreenshot(page, 'chat-error');
  await network.stallRequests(/^\/needs/);
  await retryButton.click();
  await captureScreenshot(page, 'chat-loading');
  await network.goOffline();
  await captureScreenshot(page, 'chat-offline-empty');
});
