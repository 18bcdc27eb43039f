import { isForeignAddress } from './foreign.js';
import { locateHighwayAddress } from './highways.js';
import { findMentions } from './mentions.js';
import { findPostcodeArea, removePostcodes } from './postcodes.js';
import { rankCandidates, type Candidate } from './scoring.js';
import { tokenizeAddress } from './tokens.js';
import type { Town } from './towns.js';

export interface ResolvedAddress {
  town: Town;
  alternatives: Town[];
}

const MAX_ALTERNATIVE_COUNT = 5;
const MAX_ALTERNATIVE_SCORE_GAP = 0.45;

/** Other readings of the same words, which the rest of the address does not rule out. */
function selectAlternatives(best: Candidate, candidates: Candidate[]): Town[] {
  const rivals = candidates
    .filter(({ mention, town }) => mention === best.mention && town !== best.town)
    .filter(({ score }) => best.score - score <= MAX_ALTERNATIVE_SCORE_GAP)
    .map(({ town }) => town);
  return [...new Set(rivals)].slice(0, MAX_ALTERNATIVE_COUNT);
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
