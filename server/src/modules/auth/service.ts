import { createHmac, hash, randomBytes } from 'node:crypto';
import { addHours } from 'date-fns';
import type { Database } from '../../database/database.js';
import type { TokenAudience } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import type { User } from '../users/schemas.js';
import { verifyIdToken } from './id-token.js';
import * as queries from './queries.js';

export type SignedInUser = queries.SignedInUser;

export const tokenLifetimeHours: Record<TokenAudience, number> = { app: 90 * 24, backoffice: 12 };

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function hashSubject(subjectHashKey: string, authSubject: string): Buffer {
  return createHmac('sha256', subjectHashKey).update(authSubject).digest();
}

export async function issueToken(
  database: Database,
  userId: string,
  audience: TokenAudience,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addHours(now, tokenLifetimeHours[audience]);
  await queries.insertToken(database, { tokenHash: hashToken(token), userId, audience, expiresAt });
  return token;
}

export async function signInWithGoogle(
  dependencies: Pick<Dependencies, 'config' | 'database' | 'clock' | 'googleKeySet'>,
  idToken: string,
): Promise<{ token: string; user: User }> {
  const { config, database, clock } = dependencies;
  const authSubject = await verifyIdToken(dependencies, idToken, config.googleClientIds);
  if (await queries.isSubjectSuspended(database, hashSubject(config.subjectHashKey, authSubject))) {
    throw new ProblemError('account_suspended', 'the subject belongs to an erased, suspended user');
  }

  const now = clock.getTime();
  const user = await queries.findOrCreateUser(database, authSubject, now);
  return { token: await issueToken(database, user.id, 'app', now), user };
}

export async function authenticateToken(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  token: string | undefined,
  audience: TokenAudience,
): Promise<SignedInUser> {
  if (!token) throw new ProblemError('unauthenticated', 'the request has no token');
  const storedToken = await queries.findToken(database, hashToken(token));
  if (storedToken?.audience !== audience || storedToken.expiresAt <= clock.getTime()) {
    throw new ProblemError('unauthenticated', 'the token is unknown, expired or revoked');
  }
  return storedToken.user;
}

export async function signOut(unitOfWork: UnitOfWork, user: SignedInUser): Promise<void> {
  const { authTokenId } = user;
  await queries.deleteToken(unitOfWork.database, authTokenId);
  unitOfWork.publishEvent({ type: 'tokens.revoked', userId: user.id, authTokenId });
}
