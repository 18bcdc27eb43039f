import { randomUUID } from 'node:crypto';
import { HERAKLION } from '../../dev/accounts.js';
import { createQuoteInput, needInput } from '../support/need-factories.js';
import { createImage } from '../support/photo-factories.js';
import { disputeInput } from '../support/trust-factories.js';
import { createUser } from '../support/user-factories.js';
import {
  defineCase,
  type Expectations,
  type Operation,
  type OperationCase,
  type ValidRequest,
} from './operation.js';
import * as scenarios from './scenarios.js';

const everyone: Expectations = {
  anonymous: 'allowed',
  unrelatedUser: 'allowed',
  otherProvider: 'allowed',
  party: 'allowed',
  suspendedParty: 'allowed',
  agent: 'allowed',
};
const signedInUsers: Expectations = { ...everyone, anonymous: 401 };
const activeUsers: Expectations = { ...signedInUsers, suspendedParty: 403 };
const partyOnly: Expectations = {
  ...signedInUsers,
  unrelatedUser: 404,
  otherProvider: 404,
  agent: 404,
};
const activePartyOnly: Expectations = { ...partyOnly, suspendedParty: 403 };
const providersOnly: Expectations = { ...signedInUsers, unrelatedUser: 403, agent: 403 };
const agentsOnly: Expectations = {
  ...signedInUsers,
  unrelatedUser: 401,
  otherProvider: 401,
  party: 401,
  suspendedParty: 401,
};

/** For an operation on the caller's own data, which names no other resource. */
function defineOwnCase(expectations: Expectations, request: ValidRequest = {}): OperationCase {
  return defineCase(expectations, scenarios.createUsers, 'provider', () => request);
}

const forNeed =
  (body?: object) =>
  ({ needId }: { needId: string }) => ({ params: { id: needId }, body });
const forQuote =
  (body?: object) =>
  ({ quoteId }: { quoteId: string }) => ({ params: { id: quoteId }, body });
const forDispute =
  (body?: object) =>
  ({ disputeId }: { disputeId: string }) => ({ params: { id: disputeId }, body });
const forReport =
  (body?: object) =>
  ({ reportId }: { reportId: string }) => ({ params: { id: reportId }, body });
const forVerification =
  (body?: object) =>
  ({ verificationId }: { verificationId: string }) => ({ params: { id: verificationId }, body });
const forPhoto = ({ photoId }: { photoId: string }) => ({ params: { id: photoId } });
const forProvider = ({ provider }: scenarios.Users) => ({
  params: { id: provider.id, userId: provider.id },
});
const forThread = ({ needId, provider }: scenarios.Users & { needId: string }) => ({
  params: { id: needId, providerId: provider.id },
});

const reason = 'Ελέγξαμε τα στοιχεία της υπόθεσης.';

/** Who may call each operation of openapi.json, by operationId. */
export const operationCases: Record<string, OperationCase> = {
  getHealth: defineOwnCase(everyone),
  getConfig: defineOwnCase(everyone),
  getDeletionPage: defineOwnCase(everyone),
  signInWithGoogle: defineCase(
    everyone,
    scenarios.createUsers,
    'client',
    async (_scenario, server) => ({ body: { idToken: await server.signIdToken('subject') } }),
  ),
  signOut: defineOwnCase(signedInUsers),

  getMe: defineOwnCase(signedInUsers),
  updateMe: defineOwnCase(signedInUsers, {
    body: { phone: '6912345678', locale: 'en' },
  }),
  exportUserData: defineOwnCase(signedInUsers),
  getDeletionStatus: defineOwnCase(signedInUsers),
  requestDeletion: defineOwnCase(signedInUsers),
  listNotifications: defineOwnCase(signedInUsers),
  readNotifications: defineOwnCase(signedInUsers, { body: { ids: [randomUUID()] } }),
  getNotificationPreferences: defineOwnCase(signedInUsers),
  updateNotificationPreferences: defineOwnCase(signedInUsers, {
    body: { group: 'messages', isMuted: true },
  }),
  registerPushToken: defineOwnCase(signedInUsers, { body: { token: 'device-token' } }),
  resolveAddress: defineOwnCase(signedInUsers, { body: { query: 'Πάτρα' } }),
  reverseGeocode: defineOwnCase(signedInUsers, { body: HERAKLION }),
  uploadPhoto: defineOwnCase(signedInUsers, { image: await createImage().jpeg().toBuffer() }),
  getPhoto: defineCase(partyOnly, scenarios.createAwardedScenario, 'provider', forPhoto),

  postNeed: defineOwnCase(activeUsers, { body: needInput }),
  listMyNeeds: defineOwnCase(signedInUsers),
  getPriceGuide: defineOwnCase(activeUsers, { query: { category: 'technical', ...HERAKLION } }),
  getNeed: defineCase(
    { ...partyOnly, otherProvider: 'allowed' },
    scenarios.createAwardedScenario,
    'client',
    forNeed(),
  ),
  editNeed: defineCase(activePartyOnly, scenarios.createOpenScenario, 'client', forNeed(needInput)),
  raiseBudget: defineCase(
    activePartyOnly,
    scenarios.createQuotedScenario,
    'client',
    forNeed({ budgetCents: 40_000 }),
  ),
  acceptQuote: defineCase(
    activePartyOnly,
    scenarios.createQuotedScenario,
    'client',
    ({ needId, quoteId }) => ({
      params: { id: needId },
      body: { quoteId, expectedAmountCents: 21_000 },
    }),
  ),
  cancelNeed: defineCase(activePartyOnly, scenarios.createQuotedScenario, 'client', forNeed()),
  markNeedDone: defineCase(partyOnly, scenarios.createAwardedScenario, 'provider', forNeed()),
  markNeedReceived: defineCase(partyOnly, scenarios.createDoneScenario, 'client', forNeed()),

  getOwnProviderProfile: defineOwnCase({ ...signedInUsers, unrelatedUser: 404, agent: 404 }),
  saveProviderProfile: defineOwnCase(activeUsers, {
    body: {
      categories: ['home'],
      bio: '',
      baseLat: HERAKLION.lat,
      baseLng: HERAKLION.lng,
      radiusKm: 20,
    },
  }),
  getProvider: defineCase(partyOnly, scenarios.createQuotedScenario, 'client', forProvider),
  listProviderReviews: defineCase(partyOnly, scenarios.createQuotedScenario, 'client', forProvider),
  browseNeeds: defineCase(providersOnly, scenarios.createOpenScenario, 'provider', () => ({
    query: { ...HERAKLION, sort: 'nearest' },
  })),
  submitQuote: defineCase(
    { ...providersOnly, suspendedParty: 403 },
    scenarios.createOpenScenario,
    'provider',
    ({ needId }, server) => ({ params: { id: needId }, body: createQuoteInput(server) }),
  ),
  editQuote: defineCase(
    activePartyOnly,
    scenarios.createQuotedScenario,
    'provider',
    ({ quoteId }, server) => ({ params: { id: quoteId }, body: createQuoteInput(server) }),
  ),
  withdrawQuote: defineCase(
    activePartyOnly,
    scenarios.createQuotedScenario,
    'provider',
    forQuote(),
  ),
  listOwnQuotes: defineOwnCase(signedInUsers),
  listRecentQuoteMessages: defineOwnCase(signedInUsers),

  getBoostOffer: defineOwnCase(signedInUsers),
  startBoost: defineCase(activePartyOnly, scenarios.createQuotedScenario, 'provider', forQuote()),
  confirmBoost: defineCase(
    partyOnly,
    scenarios.createPendingBoost,
    'provider',
    forQuote({ proof: 'fake-store:boost:1' }),
  ),
  cancelBoost: defineCase(partyOnly, scenarios.createPendingBoost, 'provider', forQuote()),
  payNeed: defineCase(partyOnly, scenarios.createCompletedScenario, 'client', forNeed()),
  getReceipt: defineCase(partyOnly, scenarios.createPaidScenario, 'client', forNeed()),
  getEarnings: defineOwnCase(signedInUsers),
  listPaidNeeds: defineOwnCase(signedInUsers),
  getSavings: defineOwnCase(signedInUsers),
  createReview: defineCase(
    activePartyOnly,
    scenarios.createPaidScenario,
    'client',
    forNeed({ stars: 4, text: '' }),
  ),
  editReview: defineCase(
    activePartyOnly,
    scenarios.createReviewedScenario,
    'client',
    ({ reviewId }) => ({
      params: { id: reviewId },
      body: { stars: 3, text: '' },
    }),
  ),

  listThreads: defineOwnCase(signedInUsers),
  getThread: defineCase(partyOnly, scenarios.createQuotedScenario, 'client', forThread),
  listMessages: defineCase(partyOnly, scenarios.createQuotedScenario, 'client', forThread),
  proposeVisit: defineCase(
    partyOnly,
    scenarios.createAwardedScenario,
    'client',
    ({ needId, visitTime }) => ({ params: { id: needId }, body: { scheduledAt: visitTime } }),
  ),
  confirmVisit: defineCase(
    partyOnly,
    scenarios.createProposedVisit,
    'client',
    ({ needId, visitTime }) => ({
      params: { id: needId },
      body: { expectedScheduledAt: visitTime },
    }),
  ),

  getVerification: defineOwnCase(signedInUsers),
  submitVerification: defineCase(
    { ...providersOnly, otherProvider: 409, suspendedParty: 403 },
    scenarios.createUnverifiedScenario,
    'provider',
    ({ photoId }) => ({ body: { idPhoto: photoId, certificatePhotos: [] } }),
  ),
  openDispute: defineCase(
    partyOnly,
    scenarios.createAwardedScenario,
    'client',
    forNeed(disputeInput),
  ),
  getDispute: defineCase(partyOnly, scenarios.createDisputedScenario, 'provider', forDispute()),
  replyToDispute: defineCase(
    partyOnly,
    scenarios.createDisputedScenario,
    'provider',
    forDispute({ text: reason, photos: [] }),
  ),
  withdrawDispute: defineCase(partyOnly, scenarios.createDisputedScenario, 'client', forDispute()),
  submitReport: defineCase(
    activePartyOnly,
    scenarios.createQuotedScenario,
    'client',
    ({ provider }) => ({
      body: { targetType: 'profile', targetId: provider.id, reason: 'spam', description: '' },
    }),
  ),
  listBlocks: defineOwnCase(signedInUsers),
  blockUser: defineCase(activeUsers, scenarios.createQuotedScenario, 'client', forProvider),
  unblockUser: defineCase(activeUsers, scenarios.createQuotedScenario, 'client', forProvider),

  getBackofficeConfig: defineOwnCase(everyone),
  signInAgent: defineCase(everyone, scenarios.createUsers, 'client', async (_scenario, server) => {
    const agent = await createUser(server, { isAgent: true });
    return { body: { idToken: await server.signIdToken(agent.authSubject) } };
  }),
  signOutAgent: defineOwnCase(agentsOnly),
  getAgent: defineOwnCase(agentsOnly),
  countWaitingCases: defineOwnCase(agentsOnly),
  listAuditEntries: defineOwnCase(agentsOnly),
  getCasePhoto: defineCase(agentsOnly, scenarios.createPendingVerification, 'provider', forPhoto),
  listVerificationCases: defineOwnCase(agentsOnly),
  getVerificationCase: defineCase(
    agentsOnly,
    scenarios.createPendingVerification,
    'provider',
    forVerification(),
  ),
  decideVerificationCase: defineCase(
    agentsOnly,
    scenarios.createPendingVerification,
    'provider',
    forVerification({ action: 'reject_verification', reason }),
  ),
  listDisputeCases: defineOwnCase(agentsOnly),
  getDisputeCase: defineCase(agentsOnly, scenarios.createDisputedScenario, 'client', forDispute()),
  listDisputeMessages: defineCase(
    agentsOnly,
    scenarios.createDisputedScenario,
    'client',
    forDispute(),
  ),
  decideDisputeCase: defineCase(
    agentsOnly,
    scenarios.createDisputedScenario,
    'client',
    forDispute({ action: 'resolve_for_client', reason }),
  ),
  listReportCases: defineOwnCase(agentsOnly),
  getReportCase: defineCase(agentsOnly, scenarios.createReportedScenario, 'provider', forReport()),
  decideReportCase: defineCase(
    agentsOnly,
    scenarios.createReportedScenario,
    'provider',
    forReport({ action: 'hide_content', reason }),
  ),
};

export function getOperationCase({ operationId }: Operation): OperationCase {
  const operationCase = operationCases[operationId];
  if (!operationCase) throw new Error(`operationCases has no entry for ${operationId}`);
  return operationCase;
}
