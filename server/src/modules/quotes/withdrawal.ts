import type { UnitOfWork } from '../../database/unit-of-work.js';
import { lockQuotedNeeds, markQuotesWithdrawn } from './queries.js';

/** Withdraws the provider's active quotes: all of them, or those on the needs of `clientId`. */
export async function withdrawActiveQuotes(
  { database, now, publishEvent }: UnitOfWork,
  providerId: string,
  clientId?: string,
): Promise<void> {
  const needIds = await lockQuotedNeeds(database, providerId, clientId);
  if (needIds.length === 0) return;
  await markQuotesWithdrawn(database, providerId, needIds, now);
  for (const needId of needIds) publishEvent({ type: 'need.changed', needId });
}
