import { addDays } from 'date-fns';
import { submitReport } from '../support/report-factories.js';
import { createOpenNeed, submitQuote } from '../support/need-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import type { TestServer } from '../support/test-server.js';
import { openDispute } from '../support/trust-factories.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

// Each scenario extends an earlier one. `otherProvider` competes for the need and loses it.

export async function createUsers(server: TestServer) {
  return {
    client: await createUser(server),
    provider: await createVerifiedProvider(server),
    otherProvider: await createVerifiedProvider(server),
  };
}
export type Users = Awaited<ReturnType<typeof createUsers>>;

export async function createOpenScenario(server: TestServer) {
  const users = await createUsers(server);
  const photoId = await uploadPhoto(users.client);
  const { needId } = await createOpenNeed(server, { ...users, need: { photos: [photoId] } });
  return { ...users, needId, photoId };
}

export async function createQuotedScenario(server: TestServer) {
  const scenario = await createOpenScenario(server);
  const quoteId = await submitQuote(server, scenario.provider, scenario.needId);
  await submitQuote(server, scenario.otherProvider, scenario.needId, { amountCents: 25_000 });
  return { ...scenario, quoteId };
}

export async function createPendingBoost(server: TestServer) {
  const scenario = await createQuotedScenario(server);
  await scenario.provider.post(`/quotes/${scenario.quoteId}/boost`).expect(201);
  return scenario;
}

export async function createAwardedScenario(server: TestServer) {
  const scenario = await createQuotedScenario(server);
  const acceptance = { quoteId: scenario.quoteId, expectedAmountCents: 21_000 };
  await scenario.client.post(`/needs/${scenario.needId}/accept`, acceptance).expect(200);
  return { ...scenario, visitTime: addDays(server.clock.getTime(), 2).toISOString() };
}

export async function createProposedVisit(server: TestServer) {
  const scenario = await createAwardedScenario(server);
  const { provider, needId, visitTime } = scenario;
  await provider.put(`/needs/${needId}/visit`, { scheduledAt: visitTime }).expect(200);
  return scenario;
}

export async function createDisputedScenario(server: TestServer) {
  const scenario = await createAwardedScenario(server);
  return { ...scenario, disputeId: await openDispute(scenario.client, scenario.needId) };
}

export async function createDoneScenario(server: TestServer) {
  const scenario = await createAwardedScenario(server);
  await scenario.provider.post(`/needs/${scenario.needId}/mark-done`).expect(200);
  return scenario;
}

export async function createCompletedScenario(server: TestServer) {
  const scenario = await createDoneScenario(server);
  await scenario.client.post(`/needs/${scenario.needId}/mark-received`).expect(200);
  return scenario;
}

export async function createPaidScenario(server: TestServer) {
  const scenario = await createCompletedScenario(server);
  await scenario.client.post(`/needs/${scenario.needId}/payments`).expect(201);
  return scenario;
}

export async function createReviewedScenario(server: TestServer) {
  const scenario = await createPaidScenario(server);
  const { body } = await scenario.client
    .post(`/needs/${scenario.needId}/reviews`, { stars: 5, text: '' })
    .expect(201);
  return { ...scenario, reviewId: body.id as string };
}

export async function createReportedScenario(server: TestServer) {
  const scenario = await createOpenScenario(server);
  await submitReport(scenario.provider, 'need', scenario.needId);
  const { id } = await server.database
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', scenario.needId)
    .executeTakeFirstOrThrow();
  return { ...scenario, reportId: id };
}

export async function createUnverifiedScenario(server: TestServer) {
  const provider = await createVerifiedProvider(server, { verification: 'none' });
  return { ...(await createUsers(server)), provider, photoId: await uploadPhoto(provider) };
}

export async function createPendingVerification(server: TestServer) {
  const scenario = await createUnverifiedScenario(server);
  await scenario.provider.post('/me/verification', { idPhoto: scenario.photoId }).expect(201);
  const { id } = await server.database
    .selectFrom('verifications')
    .select('id')
    .where('userId', '=', scenario.provider.id)
    .executeTakeFirstOrThrow();
  return { ...scenario, verificationId: id };
}
