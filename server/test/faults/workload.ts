import { addDays } from 'date-fns';
import { formatAthensDate } from '../../src/utils/athens-time.js';
import { needInput } from '../support/need-factories.js';
import type { RetryingUser } from './retrying-user.js';

/** The ids that the server acknowledged, by table. */
export type AcknowledgedIds = Record<'needs' | 'quotes' | 'messages' | 'reviews', string[]>;

async function payUntilSuccessful(client: RetryingUser, needId: string) {
  let payment;
  do payment = await client.post(`/needs/${needId}/payments`, {}, [201]);
  while (payment.status !== 'succeeded');
}

/** One need from posting to review. Acceptances and payments race, as from two phones. */
export async function completeNeed(
  client: RetryingUser,
  providers: RetryingUser[],
  acknowledgedIds: AcknowledgedIds,
) {
  const { id: needId } = await client.post('/needs', needInput, [201]);
  acknowledgedIds.needs.push(needId);
  const path = `/needs/${needId}`;

  const acceptances = [];
  for (const [index, provider] of providers.entries()) {
    const amountCents = 20_000 + index * 1000;
    const startDate = formatAthensDate(addDays(new Date(), 2));
    const quote = await provider.post(
      `${path}/quotes`,
      { amountCents, message: '', startDate },
      [201],
    );
    acknowledgedIds.quotes.push(quote.id);
    acceptances.push({ quoteId: quote.id, expectedAmountCents: amountCents });
    for (const sender of [provider, client]) {
      acknowledgedIds.messages.push(await sender.sendMessage(needId, provider.id));
    }
  }

  await Promise.all(acceptances.map((body) => client.post(`${path}/accept`, body, [200, 409])));
  for (const provider of providers) await provider.post(`${path}/mark-done`, {}, [200, 404, 409]);
  await client.post(`${path}/mark-received`, {}, [200, 409]);
  await Promise.all([payUntilSuccessful(client, needId), payUntilSuccessful(client, needId)]);

  const review = await client.post(`${path}/reviews`, { stars: 4, text: '' }, [201]);
  acknowledgedIds.reviews.push(review.id);
}
