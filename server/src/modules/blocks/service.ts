import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { withdrawActiveQuotes } from '../quotes/withdrawal.js';
import { findUnerasedUser } from '../users/queries.js';
import { deleteBlock, insertBlock, listBlockRows, lockProviderProfiles } from './queries.js';
import type { Block } from './schemas.js';

export async function listBlocks(
  database: Database,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Block>> {
  const position = decodeCursor(timeCursorSchema, cursor);
  const rows = await listBlockRows(database, blockerId, position, limit + 1);
  return createPage(rows, limit, (row) => ({ time: row.createdAt, id: row.userId }));
}

function publishBlockChange({ publishEvent }: UnitOfWork, userIds: string[]): void {
  for (const userId of userIds) publishEvent({ type: 'user.changed', userId });
}

export async function blockUser(
  unitOfWork: UnitOfWork,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const { database, now } = unitOfWork;
  if (blockerId === blockedId) {
    throw new ProblemError('forbidden', `userId ${blockedId} is the signed-in user`);
  }
  requireFound(await findUnerasedUser(database, 'id', blockedId), `user ${blockedId}`);
  await lockProviderProfiles(database, [blockerId, blockedId]);
  await insertBlock(database, { blockerId, blockedId, createdAt: now });
  // One account can hold both roles, so either user may have quoted on the other's needs.
  await withdrawActiveQuotes(unitOfWork, blockerId, blockedId);
  await withdrawActiveQuotes(unitOfWork, blockedId, blockerId);
  publishBlockChange(unitOfWork, [blockerId, blockedId]);
}

export async function unblockUser(
  unitOfWork: UnitOfWork,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await deleteBlock(unitOfWork.database, blockerId, blockedId);
  publishBlockChange(unitOfWork, [blockerId, blockedId]);
}
