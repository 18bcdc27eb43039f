import type { UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { idSchema } from '../../http/schemas.js';
import { verifyIdToken } from '../auth/id-token.js';
import { findOrCreateUser } from '../auth/queries.js';
import { issueToken } from '../auth/service.js';
import { findUnerasedUser, updateUser } from '../users/queries.js';
import { requireNameChangeAllowed } from '../users/service.js';
import { deleteAgentTokens } from './agent-queries.js';
import { recordAuditEntry } from './audit-service.js';
import type { Agent } from './schemas.js';

type Transaction = Pick<UnitOfWork, 'database' | 'now'>;

export async function signInAgent(
  dependencies: Pick<Dependencies, 'config' | 'database' | 'clock' | 'googleKeySet'>,
  idToken: string,
): Promise<{ token: string; agent: Agent }> {
  const { config, database, clock } = dependencies;
  const authSubject = await verifyIdToken(dependencies, idToken, [config.googleWebClientId]);
  const user = await findUnerasedUser(database, 'authSubject', authSubject);
  if (!user?.isAgent) throw new ProblemError('forbidden', 'the subject is not an agent');
  if (user.suspensionReason !== null) {
    throw new ProblemError('account_suspended', `user ${user.id} is suspended`);
  }
  return { token: await issueToken(database, user.id, 'backoffice', clock.getTime()), agent: user };
}

async function findUserId(
  { database }: Transaction,
  idOrSubject: string,
): Promise<string | undefined> {
  const isId = idSchema.safeParse(idOrSubject).success;
  const userById = isId ? await findUnerasedUser(database, 'id', idOrSubject) : undefined;
  return (userById ?? (await findUnerasedUser(database, 'authSubject', idOrSubject)))?.id;
}

/** With `displayName`, an unknown subject gets an account, so that an agent needs no phone app. */
export async function grantAgentRole(
  transaction: Transaction,
  idOrSubject: string,
  displayName?: string,
): Promise<string> {
  const { database, now } = transaction;
  const existingUserId = await findUserId(transaction, idOrSubject);
  if (!existingUserId && !displayName) {
    throw new Error(`No user has id or subject ${idOrSubject}. Add a name to create the account.`);
  }
  const targetId = existingUserId ?? (await findOrCreateUser(database, idOrSubject, now)).id;
  await requireNameChangeAllowed(database, targetId, displayName);
  await updateUser(database, targetId, { isAgent: true, displayName });
  await recordAuditEntry(transaction, { action: 'grant_role', targetType: 'user', targetId });
  return targetId;
}

export async function revokeAgentRole(
  transaction: Transaction,
  idOrSubject: string,
): Promise<string> {
  const targetId = await findUserId(transaction, idOrSubject);
  if (!targetId) throw new Error(`No user has id or subject ${idOrSubject}.`);
  await updateUser(transaction.database, targetId, { isAgent: false });
  await deleteAgentTokens(transaction.database, targetId);
  await recordAuditEntry(transaction, { action: 'revoke_role', targetType: 'user', targetId });
  return targetId;
}
