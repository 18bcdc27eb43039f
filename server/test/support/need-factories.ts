import { addDays } from 'date-fns';
import { HERAKLION } from '../../dev/accounts.js';
import type { ReviewInput } from '../../src/modules/reviews/schemas.js';
import { formatAthensDate } from '../../src/utils/athens-time.js';
import type { TestServer } from './test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from './user-factories.js';

export const needInput = {
  title: 'Αλλαγή θερμοσίφωνα',
  category: 'technical',
  description: 'Ο θερμοσίφωνας 80 λίτρων στάζει και θέλει αντικατάσταση.',
  photos: [],
  ...HERAKLION,
  addressText: 'Δαιδάλου 12, Ηράκλειο',
  budgetCents: 30_000,
  deadlineDays: 3,
};

export function createQuoteInput(server: TestServer, fields: object = {}) {
  return {
    amountCents: 21_000,
    message: 'Με τοποθέτηση και απομάκρυνση του παλιού.',
    startDate: formatAthensDate(addDays(server.clock.getTime(), 1)),
    ...fields,
  };
}

export async function postNeed(client: TestUser, fields: object = {}): Promise<string> {
  const response = await client.post('/needs', { ...needInput, ...fields }).expect(201);
  return response.body.id;
}

export async function submitQuote(
  server: TestServer,
  provider: TestUser,
  needId: string,
  fields: object = {},
): Promise<string> {
  const input = createQuoteInput(server, fields);
  const response = await provider.post(`/needs/${needId}/quotes`, input).expect(201);
  return response.body.id;
}

export interface NeedOptions {
  client?: TestUser;
  provider?: TestUser;
  /** Fields of `POST /needs`. */
  need?: object;
  amountCents?: number;
}

export async function createOpenNeed(server: TestServer, options: NeedOptions = {}) {
  const client = options.client ?? (await createUser(server));
  return { client, needId: await postNeed(client, options.need) };
}

export async function createQuotedNeed(server: TestServer, options: NeedOptions = {}) {
  const { client, needId } = await createOpenNeed(server, options);
  const provider = options.provider ?? (await createVerifiedProvider(server));
  const amountCents = options.amountCents ?? 21_000;
  const quoteId = await submitQuote(server, provider, needId, { amountCents });
  return { client, provider, needId, quoteId, amountCents };
}

export async function createAwardedNeed(server: TestServer, options?: NeedOptions) {
  const scenario = await createQuotedNeed(server, options);
  const { client, needId, quoteId, amountCents } = scenario;
  await client
    .post(`/needs/${needId}/accept`, { quoteId, expectedAmountCents: amountCents })
    .expect(200);
  return scenario;
}

export async function createDoneNeed(server: TestServer, options?: NeedOptions) {
  const scenario = await createAwardedNeed(server, options);
  await scenario.provider.post(`/needs/${scenario.needId}/mark-done`).expect(200);
  return scenario;
}

export async function createCompletedNeed(server: TestServer, options?: NeedOptions) {
  const scenario = await createDoneNeed(server, options);
  await scenario.client.post(`/needs/${scenario.needId}/mark-received`).expect(200);
  return scenario;
}

export async function createPaidNeed(server: TestServer, options?: NeedOptions) {
  const scenario = await createCompletedNeed(server, options);
  await scenario.client.post(`/needs/${scenario.needId}/payments`).expect(201);
  return scenario;
}

/** A paid need whose client has reviewed the provider. */
export async function createReviewedNeed(
  server: TestServer,
  { stars = 4, text = 'Ήρθε στην ώρα του.', ...options }: NeedOptions & Partial<ReviewInput> = {},
) {
  const scenario = await createPaidNeed(server, options);
  const response = await scenario.client
    .post(`/needs/${scenario.needId}/reviews`, { stars, text })
    .expect(201);
  return { ...scenario, reviewId: response.body.id as string };
}

export async function getNeedStatus(server: TestServer, needId: string) {
  const need = await server.database
    .selectFrom('needs')
    .select('status')
    .where('id', '=', needId)
    .executeTakeFirstOrThrow();
  return need.status;
}
