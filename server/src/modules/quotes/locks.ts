import type { Database } from '../../database/database.js';
import { lockOwningNeed } from '../needs/locks.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { findOwnQuote, type QuoteRow } from './queries.js';

export async function lockOwnQuote(
  database: Database,
  quoteId: string,
  providerId: string,
): Promise<{ need: NeedRow; quote: QuoteRow }> {
  const { need, row } = await lockOwningNeed(
    database,
    () => findOwnQuote(database, quoteId, providerId),
    `quote ${quoteId}`,
  );
  return { need, quote: row };
}
