import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createPaidNeed, createQuotedNeed } from './support/needs';

test("acceptance check 8: a review updates the provider's rating", async ({ server, openApp }) => {
  const earlierNeed = await createPaidNeed(server);
  const { provider } = earlierNeed;
  await earlierNeed.client.api.post('/needs/{id}/reviews', {
    path: { id: earlierNeed.needId },
    body: { stars: 5, text: '' },
  });
  const { client, needId } = await createPaidNeed(server, { provider });
  const { page } = await openApp(client, `/needs/${needId}`);

  await pressButton(page, 'Leave a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Publish review');

  await expect(page.getByText('Your review is published')).toBeVisible();
  expect(await client.api.get('/providers/{id}', { path: { id: provider.id } })).toMatchObject({
    ratingCount: 2,
    ratingAvg: 4.5,
  });
});

test("accepts a quote from the provider's profile", async ({ server, openApp }) => {
  const { client, needId } = await createQuotedNeed(server);
  const { page } = await openApp(client, `/needs/${needId}`);

  await page.getByText('Νίκος Παππάς').click();
  await pressButton(page, 'Accept quote');
  await pressButton(page, 'Accept for €210');

  await expect(page.getByText('You saved')).toBeVisible();
});
