import type { Page } from '@playwright/test';

import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createCompletedNeed, createDoneNeed } from './support/needs';

async function confirmPayment(page: Page, buttonName: 'Pay €210.00' | 'Retry'): Promise<void> {
  await pressButton(page, buttonName);
  await pressButton(page, 'Confirm payment');
}

test('acceptance check 6: pays after marking the work received', async ({ server, openApp }) => {
  const { client, needId } = await createDoneNeed(server);
  const { page } = await openApp(client, `/needs/${needId}`);

  await pressButton(page, 'Mark received');
  await pressButton(page, 'Yes, continue to payment');
  await confirmPayment(page, 'Pay €210.00');

  await expect(page.getByRole('heading', { name: 'Payment complete' })).toBeVisible();
  expect(await client.api.get('/needs/{id}', { path: { id: needId } })).toMatchObject({
    status: 'paid',
    payment: { status: 'succeeded', amountCents: 21_000 },
  });
});

test('acceptance check 7: a decline keeps the need completed and shows Retry', async ({
  server,
  openApp,
}) => {
  const { client, needId } = await createCompletedNeed(server);
  await server.setPaymentBehavior('decline');
  const { page } = await openApp(client, `/needs/${needId}/payment`);

  await confirmPayment(page, 'Pay €210.00');

  await expect(page.getByRole('heading', { name: 'Payment declined' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(await client.api.get('/needs/{id}', { path: { id: needId } })).toMatchObject({
    status: 'completed',
  });
});

test('Retry after a charge whose response timed out pays with one charge', async ({
  server,
  openApp,
}) => {
  const { client, needId } = await createCompletedNeed(server);
  await server.setPaymentBehavior('charge_then_timeout');
  const { page } = await openApp(client, `/needs/${needId}/payment`);
  await confirmPayment(page, 'Pay €210.00');
  await expect(page.getByText(/The charge may have gone through/)).toBeVisible();

  await confirmPayment(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'Payment complete' })).toBeVisible();
  expect(await server.listCharges()).toMatchObject([{ needId, status: 'succeeded' }]);
});
