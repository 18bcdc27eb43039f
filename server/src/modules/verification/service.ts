import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { requireOwnPhotos } from '../photos/service.js';
import { findProviderProfile } from '../providers/queries.js';
import {
  findLatestVerification,
  insertVerification,
  listVerificationDocs,
  updateVerificationStatus,
} from './queries.js';
import type { Verification, VerificationInput } from './schemas.js';

async function getLatestSubmission(
  database: Database,
  userId: string,
): Promise<Verification['submission']> {
  const verification = await findLatestVerification(database, userId);
  if (!verification) return null;
  const docs = await listVerificationDocs(database, verification.id);
  return {
    ...verification,
    isRevoked: verification.status === 'revoked',
    idPhoto: docs.find((doc) => doc.kind === 'id')?.photoId ?? null,
    certificatePhotos: docs.filter((doc) => doc.kind === 'certificate').map((doc) => doc.photoId),
  };
}

export async function getVerification(database: Database, userId: string): Promise<Verification> {
  const profile = await findProviderProfile(database, userId);
  return {
    status: profile?.verification ?? 'none',
    hasProviderProfile: profile !== undefined,
    submission: await getLatestSubmission(database, userId),
  };
}

export async function submitVerification(
  unitOfWork: UnitOfWork,
  userId: string,
  { idPhoto, certificatePhotos }: VerificationInput,
): Promise<Verification> {
  const { database, now } = unitOfWork;
  if (!(await findProviderProfile(database, userId))) {
    throw new ProblemError('provider_profile_required', `user ${userId} has no provider profile`);
  }
  const wasUpdated = await updateVerificationStatus(database, userId, {
    from: ['none', 'rejected'],
    to: 'pending',
  });
  if (!wasUpdated) {
    throw new ProblemError('verification_exists', `user ${userId} is verified or pending`);
  }

  await requireOwnPhotos(database, userId, [idPhoto, ...certificatePhotos]);
  await insertVerification(database, { userId, createdAt: now }, [
    { kind: 'id', photoId: idPhoto },
    ...certificatePhotos.map((photoId) => ({ kind: 'certificate' as const, photoId })),
  ]);
  unitOfWork.publishEvent({ type: 'user.changed', userId });
  return getVerification(database, userId);
}
