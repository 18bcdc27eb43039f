import { expect, test } from './support/fixtures';
import { createAwardedNeed, createQuotedNeed, postNeed, submitQuote } from './support/needs';

test("a new quote appears on the client's open need", async ({ server, openApp }) => {
  const { client, needId } = await createQuotedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}`);
  await expect(page.getByText('Νίκος Παππάς').filter({ visible: true })).toBeVisible();

  await submitQuote(
    await server.createProvider({ displayName: 'Μαρία Δασκαλάκη' }),
    needId,
    19_000,
  );

  await expect(page.getByText('Μαρία Δασκαλάκη').filter({ visible: true })).toBeVisible();
});

test("the award appears on the provider's open need", async ({ server, openApp }) => {
  const { client, provider, needId, quoteId, amountCents } = await createQuotedNeed(server);
  const { page } = await openApp(provider, `/needs/${needId}`);
  await expect(page.getByRole('heading', { name: 'Αλλαγή θερμοσίφωνα' })).toBeVisible();

  await client.api.post('/needs/{id}/accept', {
    path: { id: needId },
    body: { quoteId, expectedAmountCents: amountCents },
  });

  await expect(page.getByText('Δαιδάλου 12, Ηράκλειο').first()).toBeVisible();
});

test("a competitor's quote appears on Browse", async ({ server, openApp }) => {
  const needId = await postNeed(await server.createAccount());
  const { page } = await openApp(await server.createProvider(), '/browse');
  await expect(page.getByText('Αλλαγή θερμοσίφωνα')).toBeVisible();

  await submitQuote(await server.createProvider(), needId, 18_700);

  await expect(page.getByText(/€187/)).toBeVisible();
});

test('a notification rings the bell and opens its need', async ({ server, openApp }) => {
  const { client, provider, needId } = await createAwardedNeed(server);
  const { page } = await openApp(client, '/messages');
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();

  await provider.api.post('/needs/{id}/mark-done', { path: { id: needId } });
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page.getByRole('button', { name: /The work is done/ }).click();

  await expect(page).toHaveURL(new RegExp(`/needs/${needId}`));
});
