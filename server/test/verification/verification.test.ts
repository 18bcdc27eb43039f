import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  approveVerification,
  rejectVerification,
  revokeVerification,
} from '../../src/modules/verification/decisions.js';
import { createQuotedNeed } from '../support/need-factories.js';
import { listNotificationKinds, listNotificationNotes } from '../support/notification-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { getQuoteStatus } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';
import { listRefusalCodes, runAsAgent } from '../support/trust-factories.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();
const reason = 'Η φωτογραφία είναι θολή.';

function createUnverifiedProvider() {
  return createVerifiedProvider(server, { verification: 'none' });
}

async function sendDocuments(provider: TestUser, fields: object = {}) {
  return provider.post('/me/verification', { idPhoto: await uploadPhoto(provider), ...fields });
}

async function getVerification(provider: TestUser) {
  return (await provider.get('/me/verification').expect(200)).body;
}

async function createPendingCase() {
  const provider = await createUnverifiedProvider();
  await sendDocuments(provider);
  const { id } = await server.database
    .selectFrom('verifications')
    .select('id')
    .executeTakeFirstOrThrow();
  const decide = (decision: typeof rejectVerification, agent?: TestUser) =>
    runAsAgent(server, (unitOfWork, agentId) => decision(unitOfWork, agentId, id, reason), agent);
  return { provider, decide };
}

describe('GET /me/verification', () => {
  it('reports a missing provider profile', async () => {
    expect(await getVerification(await createUser(server))).toEqual({
      status: 'none',
      hasProviderProfile: false,
      submission: null,
    });
  });
});

describe('POST /me/verification', () => {
  it('makes the provider pending, with the documents sent', async () => {
    const provider = await createUnverifiedProvider();
    const documents = {
      idPhoto: await uploadPhoto(provider),
      certificatePhotos: [await uploadPhoto(provider), await uploadPhoto(provider)],
    };

    const { body } = await provider.post('/me/verification', documents).expect(201);

    expect(body).toMatchObject({ status: 'pending', submission: documents });
  });

  it('keeps the documents from other users', async () => {
    const { provider } = await createPendingCase();
    const { submission } = await getVerification(provider);

    await (await createUser(server)).get(`/photos/${submission.idPhoto}`).expect(404);
  });

  it('requires an ID photo', async () => {
    const provider = await createUnverifiedProvider();

    const { body } = await provider.post('/me/verification', { certificatePhotos: [] });

    expect(body.errors).toMatchObject([{ field: 'idPhoto' }]);
  });

  it('refuses a sixth certificate', async () => {
    const certificatePhotos = Array.from({ length: 6 }, () => randomUUID());

    const { body } = await sendDocuments(await createUnverifiedProvider(), { certificatePhotos });

    expect(body.errors).toEqual([{ field: 'certificatePhotos', code: 'too_big' }]);
  });

  it("refuses another user's photo", async () => {
    const idPhoto = await uploadPhoto(await createUser(server));

    const { body } = await sendDocuments(await createUnverifiedProvider(), { idPhoto });

    expect(body.code).toBe('photo_not_found');
  });

  it('requires a provider profile', async () => {
    const { body } = await sendDocuments(await createUser(server));

    expect(body.code).toBe('provider_profile_required');
  });

  it.each(['pending', 'verified'] as const)('refuses a %s provider', async (verification) => {
    const { body } = await sendDocuments(await createVerifiedProvider(server, { verification }));

    expect(body.code).toBe('verification_exists');
  });

  it('accepts a new submission after a rejection', async () => {
    const { provider, decide } = await createPendingCase();
    await decide(rejectVerification);

    const { body } = await sendDocuments(provider);

    expect(body).toMatchObject({ status: 'pending', submission: { reason: null } });
  });
});

describe('verification decisions', () => {
  it('verifies and notifies an approved provider', async () => {
    const { provider, decide } = await createPendingCase();

    await decide(approveVerification);

    expect(await getVerification(provider)).toMatchObject({ status: 'verified' });
    expect(await listNotificationKinds(server, provider)).toEqual(['verification_approved']);
  });

  it('gives a rejected provider the reason', async () => {
    const { provider, decide } = await createPendingCase();

    await decide(rejectVerification);

    expect(await getVerification(provider)).toMatchObject({
      status: 'rejected',
      submission: { reason, isRevoked: false },
    });
    expect(await listNotificationNotes(server, provider)).toEqual([
      { kind: 'verification_rejected', note: reason },
    ]);
  });

  it('gives a revoked provider the reason', async () => {
    const { provider, decide } = await createPendingCase();
    await decide(approveVerification);

    await decide(revokeVerification);

    expect(await getVerification(provider)).toMatchObject({
      status: 'rejected',
      submission: { reason, isRevoked: true },
    });
  });

  it("withdraws a revoked provider's active quotes", async () => {
    const { provider, decide } = await createPendingCase();
    await decide(approveVerification);
    const { quoteId } = await createQuotedNeed(server, { provider });

    await decide(revokeVerification);

    expect(await getQuoteStatus(server, quoteId)).toBe('withdrawn');
  });

  it('revokes only an approved verification', async () => {
    const { decide } = await createPendingCase();

    expect(await listRefusalCodes(decide(revokeVerification))).toEqual(['case_already_decided']);
  });

  it('lets one of two agents decide a case', async () => {
    const { decide } = await createPendingCase();

    const codes = await listRefusalCodes(decide(approveVerification), decide(rejectVerification));

    expect(codes).toEqual(['case_already_decided']);
  });

  it('refuses an agent who submitted the documents', async () => {
    const { provider, decide } = await createPendingCase();

    const codes = await listRefusalCodes(decide(approveVerification, provider));

    expect(codes).toEqual(['agent_is_party']);
  });
});
