import { getDistanceKm } from './distance.js';
import { canNameArea, type Mention, type Reading } from './mentions.js';
import type { PostcodeArea } from './postcodes.js';
import type { Role } from './roles.js';
import type { Town } from './towns.js';

export interface Candidate {
  town: Town;
  /** The words that name the town. Absent when only the postcode does. */
  mention?: Mention;
  reading?: Reading;
  score: number;
}

interface Evidence {
  mentions: Mention[];
  postcodeArea?: PostcodeArea;
}

const ROLE_WEIGHTS: Record<Role, number> = {
  locality: 1,
  prefecture: 1,
  highwayStart: 0.5,
  possibleStreet: 0.35,
  generic: 0.25,
  highwayEnd: 0.15,
  street: 0.03,
};

/** An area's name locates a town less closely than the town's own name. */
const AREA_SEAT_WEIGHT = 0.6;
/** A wider name vouches for the smaller town inside it, so the more specific of the two wins. */
const AGREEMENT_WEIGHTS = { widerName: 0.9, narrowerName: 0.3 };
const CONTRADICTION_PENALTY = 0.6;
const MIN_CITY_POPULATION = 15_000;
const POSTCODE_WEIGHT = 1.6;
const POSTCODE_TOWN_SCORES = { precise: 0.5, imprecise: 0.2 };
/** Per power of ten, so that a city wins over a village of the same name. */
const POPULATION_WEIGHT = 0.06;
const MIN_POPULATION = 300;
/** Addresses end with the town, so the last name is the least likely to be a street. */
const LAST_LOCALITY_BONUS = 0.1;

/** Below this, the only evidence is a doubtful reading of a street's name. */
const MIN_SCORE = 0.5;

const MIN_RADIUS_KM = 12;
const MAX_RADIUS_KM = 45;
const POSTCODE_RADIUS_KM = 18;

/** 1 within `radiusKm`, falling to 0 at two and a half times that distance. */
function getProximity(town: Town, other: Town, radiusKm: number): number {
  const proximity = (2.5 - getDistanceKm(town, other) / radiusKm) / 1.5;
  return Math.min(1, Math.max(0, proximity));
}

/** Villages are addressed by a nearby town's name, and a city's name reaches further. */
function getRadiusKm(town: Town, other: Town): number {
  if (town.prefecture !== other.prefecture) return MIN_RADIUS_KM;
  return Math.min(MAX_RADIUS_KM, Math.max(MIN_RADIUS_KM, Math.sqrt(other.population) / 5));
}

function getReadingWeight({ entry, similarity }: Reading, mention: Mention): number {
  return entry.weight * similarity * ROLE_WEIGHTS[mention.role];
}

function getAgreement(town: Town, { entry }: Reading, isLater: boolean): number {
  if (entry.prefectures) {
    return entry.prefectures.includes(town.prefecture) ? AGREEMENT_WEIGHTS.widerName : 0;
  }
  // Addresses run from the specific to the general, so order decides between towns of a size.
  const isWider = entry.town.population >= town.population * (isLater ? 0.5 : 2);
  const proximity = getProximity(town, entry.town, getRadiusKm(town, entry.town));
  return proximity * AGREEMENT_WEIGHTS[isWider ? 'widerName' : 'narrowerName'];
}

function getPostcodeScore(town: Town, area: PostcodeArea | undefined): number {
  if (!area) return 0;
  const prefectureAgreement = Number(town.prefecture === area.town.prefecture);
  const agreement = area.isPrecise
    ? 0.25 * prefectureAgreement + 0.75 * getProximity(town, area.town, POSTCODE_RADIUS_KM)
    : prefectureAgreement;
  return POSTCODE_WEIGHT * agreement;
}

/** True when `mention` says where the named town is, as Ευβοίας does in "Νεοχώρι Ευβοίας". */
function isQualifier(mention: Mention, town: Town, ownMention?: Mention): boolean {
  if (mention.role === 'prefecture') return true;
  if (mention.role !== 'locality') return false;
  if (mention.isInflected && mention.start === ownMention?.end) return true;
  // After a city's name and a comma, an area's name is more often a street.
  return canNameArea(mention) && town.population < MIN_CITY_POPULATION;
}

/** How far the postcode and the address's other names agree with `town`. */
function getContextScore(town: Town, evidence: Evidence, ownMention?: Mention): number {
  let score = getPostcodeScore(town, evidence.postcodeArea);
  for (const mention of evidence.mentions) {
    if (mention === ownMention) continue;
    const isLater = mention.start > (ownMention?.start ?? -1);
    const agreements = mention.readings.map(
      (reading) => getAgreement(town, reading, isLater) * getReadingWeight(reading, mention),
    );
    const agreement = Math.max(...agreements);
    const isContradicted = agreement === 0 && isLater && isQualifier(mention, town, ownMention);
    score += isContradicted ? -CONTRADICTION_PENALTY : agreement;
  }
  return score;
}

/** In "Γιαννιτσά, Πέλλα" the second name is the prefecture, and not the town of that name. */
function isUsedAsArea(mention: Mention, { mentions }: Evidence): boolean {
  const isAfterLocality = mentions.some(
    ({ role, start }) => role === 'locality' && start < mention.start,
  );
  return mention.role === 'prefecture' || (isAfterLocality && canNameArea(mention));
}

function scoreReading(reading: Reading, mention: Mention, evidence: Evidence): Candidate {
  const { town, prefectures } = reading.entry;
  const isArea = prefectures !== undefined || isUsedAsArea(mention, evidence);
  const isLastLocality = mention === evidence.mentions.findLast(({ role }) => role === 'locality');
  const score =
    getReadingWeight(reading, mention) * (isArea ? AREA_SEAT_WEIGHT : 1) +
    getContextScore(town, evidence, mention) +
    POPULATION_WEIGHT * Math.log10(Math.max(town.population, MIN_POPULATION)) +
    (isLastLocality ? LAST_LOCALITY_BONUS : 0);
  return { town, mention, reading, score };
}

function scorePostcodeTown({ town, isPrecise }: PostcodeArea, evidence: Evidence): Candidate {
  const baseScore = POSTCODE_TOWN_SCORES[isPrecise ? 'precise' : 'imprecise'];
  return { town, score: baseScore + getContextScore(town, evidence) };
}

/** Every town that the evidence names, best first. A street's name proposes no town. */
export function rankCandidates(evidence: Evidence): Candidate[] {
  const candidates = evidence.mentions
    .filter(({ role }) => role !== 'street')
    .flatMap((mention) =>
      mention.readings.map((reading) => scoreReading(reading, mention, evidence)),
    );
  if (evidence.postcodeArea) candidates.push(scorePostcodeTown(evidence.postcodeArea, evidence));
  return candidates
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((left, right) => right.score - left.score);
}
