import { addDays, format } from 'date-fns';

import type { RequestBody } from '../../src/services/apiTypes';
import type { Account, TestServer } from './server';

type NeedFields = Partial<RequestBody<'post', '/needs'>>;

export interface NeedOptions {
  client?: Account;
  provider?: Account;
  need?: NeedFields;
  amountCents?: number;
}

export interface QuotedNeed {
  client: Account;
  provider: Account;
  needId: string;
  quoteId: string;
  amountCents: number;
}

export async function postNeed(client: Account, fields: NeedFields = {}): Promise<string> {
  const need = await client.api.post('/needs', {
    body: {
      title: 'Αλλαγή θερμοσίφωνα',
      category: 'technical',
      description: 'Ο θερμοσίφωνας 80 λίτρων στάζει και θέλει αντικατάσταση. Είναι στο πατάρι.',
      photos: [],
      lat: 35.3387,
      lng: 25.1442,
      addressText: 'Δαιδάλου 12, Ηράκλειο',
      budgetCents: 30_000,
      deadlineDays: 3,
      ...fields,
    },
  });
  return need.id;
}

export async function submitQuote(
  provider: Account,
  needId: string,
  amountCents: number,
  message = 'Με τοποθέτηση και απομάκρυνση του παλιού.',
): Promise<string> {
  const startDate = format(addDays(new Date(), 2), 'yyyy-MM-dd');
  const quote = await provider.api.post('/needs/{id}/quotes', {
    path: { id: needId },
    body: { amountCents, message, startDate },
  });
  return quote.id;
}

export async function createQuotedNeed(
  server: TestServer,
  { amountCents = 21_000, ...options }: NeedOptions = {},
): Promise<QuotedNeed> {
  const client = options.client ?? (await server.createAccount());
  const provider = options.provider ?? (await server.createProvider());
  const needId = await postNeed(client, options.need);
  const quoteId = await submitQuote(provider, needId, amountCents);
  return { client, provider, needId, quoteId, amountCents };
}

export async function createAwardedNeed(
  server: TestServer,
  options?: NeedOptions,
): Promise<QuotedNeed> {
  const need = await createQuotedNeed(server, options);
  await need.client.api.post('/needs/{id}/accept', {
    path: { id: need.needId },
    body: { quoteId: need.quoteId, expectedAmountCents: need.amountCents },
  });
  return need;
}

export async function createDoneNeed(
  server: TestServer,
  options?: NeedOptions,
): Promise<QuotedNeed> {
  const need = await createAwardedNeed(server, options);
  await need.provider.api.post('/needs/{id}/mark-done', { path: { id: need.needId } });
  return need;
}

export async function createCompletedNeed(
  server: TestServer,
  options?: NeedOptions,
): Promise<QuotedNeed> {
  const need = await createDoneNeed(server, options);
  await need.client.api.post('/needs/{id}/mark-received', { path: { id: need.needId } });
  return need;
}

export async function createPaidNeed(
  server: TestServer,
  options?: NeedOptions,
): Promise<QuotedNeed> {
  const need = await createCompletedNeed(server, options);
  await need.client.api.post('/needs/{id}/payments', { path: { id: need.needId } });
  return need;
}
