import { randomUUID } from 'node:crypto';
import { addDays, setHours, startOfHour, subHours } from 'date-fns';
import type { Database } from '../../src/database/database.js';
import type { NeedStatus } from '../../src/database/generated/schema.js';
import { storeMessage } from '../../src/modules/chat/message-queries.js';
import { athensTime, formatAthensDate } from '../../src/utils/athens-time.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import { drawNeedPhoto } from './drawings.js';
import { addresses, type Subject } from './people.js';
import type { NeedScenario, QuoteScenario } from './scenario.js';
import type { SeedUser } from './seed-user.js';

export interface SeedContext {
  database: Database;
  clock: AdjustableClock;
  users: Record<Subject, SeedUser>;
}

interface Parties {
  needId: string;
  client: SeedUser;
  provider: SeedUser;
}

async function postNeed({ users }: SeedContext, scenario: NeedScenario): Promise<string> {
  const { title, description, category, deadlineDays = 7, photoCount = 0 } = scenario;
  const client = users[scenario.client];
  const photos: string[] = [];
  for (let index = 0; index < photoCount; index += 1) {
    photos.push(await client.uploadPhoto(await drawNeedPhoto(index)));
  }
  return client.send('POST', '/needs', {
    ...addresses[scenario.address],
    title,
    description,
    category,
    photos,
    deadlineDays,
    budgetCents: scenario.budgetEuros * 100,
  });
}

async function submitQuote(
  { clock, users }: SeedContext,
  needId: string,
  quote: QuoteScenario,
): Promise<string> {
  clock.advanceTime({ minutes: 47 });
  const provider = users[quote.provider];
  const quoteId = await provider.send('POST', `/needs/${needId}/quotes`, {
    amountCents: quote.euros * 100,
    message: quote.message,
    startDate: formatAthensDate(addDays(clock.getTime(), 2)),
  });
  if (quote.isBoosted) {
    await provider.send('POST', `/quotes/${quoteId}/boost`);
    const proof = `fake-store:boost:${randomUUID()}`;
    await provider.send('POST', `/quotes/${quoteId}/boost/confirm`, { proof });
  }
  return quoteId;
}

async function exchangeMessages(
  { database, clock }: SeedContext,
  { needId, client, provider }: Parties,
  messages: string[],
): Promise<void> {
  for (const [index, body] of messages.entries()) {
    clock.advanceTime({ minutes: 3 });
    await storeMessage(database, {
      needId,
      providerId: provider.id,
      senderId: (index % 2 === 0 ? provider : client).id,
      clientMsgId: randomUUID(),
      body,
      sentAt: clock.getTime(),
      pushAt: null,
    });
  }
}

async function advanceAwardedNeed(
  { clock }: SeedContext,
  { needId, client, provider }: Parties,
  status: NeedStatus,
): Promise<void> {
  const path = `/needs/${needId}`;
  if (status === 'awarded') {
    const scheduledAt = startOfHour(setHours(addDays(new Date(), 2), 10, { in: athensTime }));
    await provider.send('PUT', `${path}/visit`, { scheduledAt: new Date(scheduledAt) });
    return;
  }

  clock.advanceTime({ hours: 26 });
  await provider.send('POST', `${path}/mark-done`);
  if (status === 'done_by_provider') return;

  clock.advanceTime({ hours: 3 });
  if (status === 'disputed') {
    const description = 'Το πρόβλημα εμφανίστηκε ξανά την επόμενη ημέρα της επισκευής.';
    await client.send('POST', `${path}/disputes`, { reason: 'quality', description, photos: [] });
    return;
  }
  await client.send('POST', `${path}/mark-received`);
  if (status === 'paid') await client.send('POST', `${path}/payments`);
}

/** Replays a scenario from its posting time. An expired need is left to the expiry job. */
export async function seedNeed(context: SeedContext, scenario: NeedScenario): Promise<void> {
  const { clock, users } = context;
  const { status, quotes = [], messages = [], review } = scenario;
  const client = users[scenario.client];

  clock.setTime(subHours(new Date(), scenario.ageHours));
  const needId = await postNeed(context, scenario);
  const quoteIds: string[] = [];
  for (const quote of quotes) quoteIds.push(await submitQuote(context, needId, quote));
  if (status === 'cancelled') await client.send('POST', `/needs/${needId}/cancel`);
  if (scenario.isReported) {
    const report = { targetType: 'need', targetId: needId, reason: 'spam' };
    await users['provider-2'].send('POST', '/reports', report);
  }

  const [firstQuote] = quotes;
  if (!firstQuote) return;
  const parties = { needId, client, provider: users[firstQuote.provider] };
  if (!['open', 'cancelled', 'expired'].includes(status)) {
    clock.advanceTime({ hours: 4 });
    const acceptance = { quoteId: quoteIds[0], expectedAmountCents: firstQuote.euros * 100 };
    await client.send('POST', `/needs/${needId}/accept`, acceptance);
    await advanceAwardedNeed(context, parties, status);
  }
  await exchangeMessages(context, parties, messages);
  if (review) {
    await client.send('POST', `/needs/${needId}/reviews`, review);
    const clientReview = { stars: 5, text: 'Σαφής περιγραφή και άμεση πληρωμή.' };
    await parties.provider.send('POST', `/needs/${needId}/reviews`, clientReview);
  }
}
