import { addDays } from 'date-fns';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { athensTime } from '../../utils/athens-time.js';
import { notifyMatchingProvidersJob } from '../browse/jobs.js';
import { createSearchText } from '../browse/search-text.js';
import { isInsideGreece } from '../geo/boundary.js';
import { findNearestTown } from '../geo/towns.js';
import { notifyUsers } from '../notifications/notify.js';
import { requireOwnPhotos } from '../photos/service.js';
import { listActiveQuotes } from '../quotes/queries.js';
import { lockActiveUser } from '../users/service.js';
import { getBudgetSuggestionTime } from './budget-suggestion.js';
import type { NeedInput } from './input-schemas.js';
import { expireNeedJob, suggestHigherBudgetJob } from './jobs.js';
import { lockOpenNeedForClient } from './locks.js';
import { countQuotes, insertNeed, replaceNeedPhotos } from './posting-queries.js';
import { insertNeedEvent, updateNeed, type NeedRow } from './transition-queries.js';

type InputColumns = Pick<
  NeedRow,
  | Exclude<keyof NeedInput, 'photos' | 'deadlineDays'>
  | 'searchTitle'
  | 'roundedLat'
  | 'roundedLng'
  | 'townNameEl'
  | 'townNameEn'
  | 'deadline'
  | 'updatedAt'
>;

/** A hundredth of a degree is about 1 km in Greece. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

async function prepareColumns(
  { database, now }: UnitOfWork,
  clientId: string,
  { photos, deadlineDays, ...fields }: NeedInput,
): Promise<InputColumns> {
  if (!isInsideGreece(fields)) {
    throw new ProblemError('outside_greece', 'lat and lng are outside Greece');
  }
  await requireOwnPhotos(database, clientId, photos);
  const town = findNearestTown(fields);
  return {
    ...fields,
    addressText: fields.addressText ?? town.name.el,
    searchTitle: createSearchText(fields.title),
    roundedLat: roundCoordinate(fields.lat),
    roundedLng: roundCoordinate(fields.lng),
    townNameEl: town.name.el,
    townNameEn: town.name.en,
    deadline: addDays(now, deadlineDays, { in: athensTime }),
    updatedAt: now,
  };
}

function scheduleExpiry({ database }: UnitOfWork, { id, deadline }: NeedRow): Promise<void> {
  return enqueueJob(database, expireNeedJob, { needId: id }, { runAt: deadline, key: id });
}

/** Returns the id of the new need. */
export async function postNeed(
  unitOfWork: UnitOfWork,
  clientId: string,
  input: NeedInput,
): Promise<string> {
  const { database, now } = unitOfWork;
  await lockActiveUser(unitOfWork, clientId);
  const columns = await prepareColumns(unitOfWork, clientId, input);
  const need = await insertNeed(database, { ...columns, clientId, createdAt: now });
  const needId = need.id;
  await replaceNeedPhotos(database, needId, input.photos);
  await insertNeedEvent(database, {
    needId,
    kind: 'post',
    status: 'open',
    actorId: clientId,
    createdAt: now,
  });

  await scheduleExpiry(unitOfWork, need);
  await enqueueJob(database, notifyMatchingProvidersJob, { needId });
  const runAt = getBudgetSuggestionTime(need);
  await enqueueJob(database, suggestHigherBudgetJob, { needId }, { runAt });
  unitOfWork.publishEvent({ type: 'need.changed', needId });
  return needId;
}

/** Refused from the first quote on, so that no price is accepted for work it did not cover. */
export async function editNeed(
  unitOfWork: UnitOfWork,
  clientId: string,
  needId: string,
  input: NeedInput,
): Promise<void> {
  const { database } = unitOfWork;
  await lockOpenNeedForClient(unitOfWork, needId, clientId);
  const quoteCount = await countQuotes(database, needId);
  if (quoteCount > 0) {
    throw new ProblemError('need_has_quotes', `need ${needId} has ${quoteCount} quotes`);
  }

  const columns = await prepareColumns(unitOfWork, clientId, input);
  const editedNeed = await updateNeed(database, needId, columns);
  await replaceNeedPhotos(database, needId, input.photos);
  await scheduleExpiry(unitOfWork, editedNeed);
  await enqueueJob(database, notifyMatchingProvidersJob, { needId });
  unitOfWork.publishEvent({ type: 'need.changed', needId });
}

export async function raiseBudget(
  unitOfWork: UnitOfWork,
  clientId: string,
  needId: string,
  budgetCents: number,
): Promise<void> {
  const { database, now } = unitOfWork;
  const { need } = await lockOpenNeedForClient(unitOfWork, needId, clientId);
  if (budgetCents <= need.budgetCents) {
    throw new ProblemError(
      'budget_not_raised',
      `budgetCents ${budgetCents} does not exceed the current ${need.budgetCents}`,
    );
  }

  await updateNeed(database, needId, { budgetCents, updatedAt: now });
  const providerIds = (await listActiveQuotes(database, needId)).map((quote) => quote.providerId);
  await notifyUsers(unitOfWork, providerIds, { kind: 'budget_raised', needId });
  unitOfWork.publishEvent({ type: 'need.changed', needId });
}
