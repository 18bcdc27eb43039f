import type { Database } from '../../database/database.js';
import { countCoveringProviders, getPriceQuartiles } from './queries.js';
import type { PriceGuide, PriceGuideQuery } from './schemas.js';

const MIN_PAID_COUNT = 10;
const SAMPLE_SIZE = 100;
const MAX_PROVIDER_COUNT = 50;

export async function getPriceGuide(
  database: Database,
  clientId: string,
  area: PriceGuideQuery,
): Promise<PriceGuide> {
  const [{ paidCount, lowCents, highCents }, providerCount] = await Promise.all([
    getPriceQuartiles(database, area, SAMPLE_SIZE),
    countCoveringProviders(database, area, clientId, MAX_PROVIDER_COUNT + 1),
  ]);
  const hasRange = paidCount >= MIN_PAID_COUNT && lowCents !== null && highCents !== null;
  return {
    range: hasRange ? { lowCents, highCents, paidCount } : null,
    providerCount: Math.min(providerCount, MAX_PROVIDER_COUNT),
    hasMoreProviders: providerCount > MAX_PROVIDER_COUNT,
  };
}
