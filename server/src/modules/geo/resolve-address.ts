import { getDistanceKm } from './distance.js';
import { isForeignAddress } from './foreign.js';
import { locateHighwayAddress } from './highways.js';
import { findMentions } from './mentions.js';
import { findPostcodeArea, removePostcodes } from './postcodes.js';
import { rankCandidates, type Candidate } from './scoring.js';
import { tokenizeAddress } from './tokens.js';
import type { Town } from './towns.js';

interface ResolvedAddress {
  town: Town;
  alternatives: Town[];
}

const MAX_ALTERNATIVE_COUNT = 5;
const MAX_SCORE_GAP = 0.45;
const MAX_FIT_GAP = 0.075;
const CONFLICT_DISTANCE_KM = 60;

/** Other towns that the same words name as closely, and that the context does not rule out. */
function findRivals(best: Candidate, candidates: Candidate[]): Candidate[] {
  const getFit = ({ reading }: Candidate): number =>
    reading ? reading.similarity * reading.entry.weight : 0;
  return candidates.filter(
    (other) =>
      other.mention === best.mention &&
      best.score - other.score <= MAX_SCORE_GAP &&
      (getFit(best) - getFit(other) <= MAX_FIT_GAP || other.town.name.el === best.town.name.el),
  );
}

/** When the postcode outweighs a town far from it, the postcode may be the mistyped part. */
function findPostcodeConflicts(best: Candidate, candidates: Candidate[]): Candidate[] {
  const named = candidates.find(({ mention }) => mention?.role === 'locality');
  return named && getDistanceKm(named.town, best.town) > CONFLICT_DISTANCE_KM ? [named] : [];
}

/** The user tells alternatives apart by name and region, so each pair is offered once. */
function selectAlternatives(best: Candidate, candidates: Candidate[]): Town[] {
  const findOthers = best.mention ? findRivals : findPostcodeConflicts;
  const townsByLabel = new Map<string, Town>();
  for (const { town } of [best, ...findOthers(best, candidates)]) {
    const label = `${town.name.el}, ${town.region.el}`;
    if (!townsByLabel.has(label)) townsByLabel.set(label, town);
  }
  return [...townsByLabel.values()].slice(1, 1 + MAX_ALTERNATIVE_COUNT);
}

export function resolveAddress(address: string): ResolvedAddress | undefined {
  if (isForeignAddress(address)) return undefined;
  const tokens = tokenizeAddress(removePostcodes(address));
  const candidates = rankCandidates({
    mentions: locateHighwayAddress(tokens, findMentions(tokens)),
    postcodeArea: findPostcodeArea(address),
  });
  const [best] = candidates;
  return best && { town: best.town, alternatives: selectAlternatives(best, candidates) };
}
