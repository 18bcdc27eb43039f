import {
  confirmDecision,
  createDispute,
  desktopViewport,
  exchangeMessages,
  openBackoffice,
} from '../support/backoffice';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

const note = 'We looked at the photos from both sides.';

test.beforeEach(({ page }) => page.setViewportSize(desktopViewport));

test('shows the need, quote, evidence, chat and payment on one page', async ({ server, page }) => {
  const dispute = await createDispute(server);
  await exchangeMessages(page, dispute);

  await openBackoffice(page, server, `/disputes/${dispute.disputeId}`);

  await expect(page.getByRole('region', { name: 'Request' })).toContainText('Δαιδάλου 12');
  await expect(page.getByRole('region', { name: 'Accepted quote' })).toContainText('€210');
  await expect(
    page.getByRole('region', { name: 'What each side says' }).getByAltText('Photo 1'),
  ).toHaveCount(2);
  await expect(page.getByRole('region', { name: 'Chat' })).toContainText('Μόνο τα σπιράλ');
  await expect(page.getByRole('region', { name: 'Payment' })).toContainText('Not charged');
});

const resolutions = [
  { party: 'client', needStatus: 'cancelled', charges: [] },
  { party: 'professional', needStatus: 'paid', charges: [{ amountCents: 21_000 }] },
];

for (const { party, needStatus, charges } of resolutions) {
  test(`a dispute resolved for the ${party} leaves the need ${needStatus}`, async ({
    server,
    page,
    openApp,
  }) => {
    const { client, needId, disputeId } = await createDispute(server);
    const { page: clientPage } = await openApp(client, `/disputes/${disputeId}`);
    await openBackoffice(page, server, `/disputes/${disputeId}`);

    await pressButton(page, 'Take into review');
    await expect(clientPage.getByText('Support is reviewing it')).toBeVisible();
    await confirmDecision(page, `Resolve for the ${party}`, note);
    await server.runDueJobs();

    await expect(clientPage.getByText(note)).toBeVisible();
    expect((await client.api.get('/needs/{id}', { path: { id: needId } })).status).toBe(needStatus);
    expect(await server.listCharges()).toMatchObject(charges);
  });
}

test('a dispute withdrawn during review leaves nothing to decide', async ({
  server,
  page,
  openApp,
}) => {
  const { client, needId, disputeId } = await createDispute(server);
  const { page: clientPage } = await openApp(client, `/disputes/${disputeId}`);
  await openBackoffice(page, server, `/disputes/${disputeId}`);
  await pressButton(page, 'Take into review');
  await expect(clientPage.getByText('Support is reviewing it')).toBeVisible();

  await pressButton(clientPage, 'Withdraw the dispute');
  await pressButton(clientPage, 'Withdraw');
  await expect(clientPage.getByText('The job continued from where it had stopped.')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Withdrew the dispute')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Decision' }).getByRole('button')).toHaveCount(0);
  expect((await client.api.get('/needs/{id}', { path: { id: needId } })).status).toBe('completed');
});
