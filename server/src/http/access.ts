import { parse as parseCookies } from 'cookie';
import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { authenticateToken, type SignedInUser } from '../modules/auth/service.js';
import { enforceUserLimit } from '../modules/rate-limits/service.js';
import type { User } from '../modules/users/schemas.js';
import { ProblemError } from './problem.js';

export const AGENT_COOKIE_NAME = 'timio_agent';
export const CSRF_HEADER_NAME = 'X-Requested-With';

export interface UserByAccess {
  public: undefined;
  /** Any signed-in user, including one who is suspended or has requested deletion. */
  signedIn: SignedInUser;
  /** A user with a name and phone who is neither suspended nor awaiting erasure. */
  active: SignedInUser;
  /** A support agent, signed in to the back office by cookie. */
  agent: SignedInUser;
}
export type Access = keyof UserByAccess;

export function readBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

export function requireActiveUser<Account extends User>(user: Account): Account {
  if (user.suspensionReason !== null) {
    throw new ProblemError('account_suspended', `user ${user.id} is suspended`);
  }
  if (user.deletionRequestedAt !== null) {
    throw new ProblemError('deletion_pending', `user ${user.id} has requested deletion`);
  }
  if (user.displayName === null || user.phone === null) {
    throw new ProblemError('profile_incomplete', `user ${user.id} has no displayName or phone`);
  }
  return user;
}

async function authorizeUser(dependencies: Dependencies, request: Request): Promise<SignedInUser> {
  const token = readBearerToken(request.headers.authorization);
  const user = await authenticateToken(dependencies, token, 'app');
  await enforceUserLimit(dependencies, user.id);
  return user;
}

async function authorizeAgent(dependencies: Dependencies, request: Request): Promise<SignedInUser> {
  const token = parseCookies(request.headers.cookie ?? '')[AGENT_COOKIE_NAME];
  const user = await authenticateToken(dependencies, token, 'backoffice');
  if (!user.isAgent || user.suspensionReason !== null) {
    throw new ProblemError('forbidden', `user ${user.id} is not an active agent`);
  }
  // Another origin cannot set a custom header without a preflight, which the server never approves.
  if (request.method !== 'GET' && !request.get(CSRF_HEADER_NAME)) {
    throw new ProblemError('forbidden', `header ${CSRF_HEADER_NAME} is missing`);
  }
  await enforceUserLimit(dependencies, user.id);
  return user;
}

const authorizers: {
  [Level in Access]: (dependencies: Dependencies, request: Request) => Promise<UserByAccess[Level]>;
} = {
  public: async () => undefined,
  signedIn: authorizeUser,
  active: async (dependencies, request) =>
    requireActiveUser(await authorizeUser(dependencies, request)),
  agent: authorizeAgent,
};

export function authorizeRequest<Level extends Access>(
  dependencies: Dependencies,
  access: Level,
  request: Request,
): Promise<UserByAccess[Level]> {
  return authorizers[access](dependencies, request);
}
