import type { Database } from '../../database/database.js';
import type { Locale } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, decodeCursor, type Page, timeCursorSchema } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { isInsideGreece } from '../geo/boundary.js';
import { findNearestTown } from '../geo/towns.js';
import { getEffectiveStatus } from '../needs/state-machine.js';
import { lockNeed } from '../needs/transition-queries.js';
import { notifySelectedUsers } from '../notifications/notify.js';
import { findProviderProfile, type ProviderProfileRow } from '../providers/queries.js';
import type { User } from '../users/schemas.js';
import {
  type BrowseFilter,
  listNearestNeeds,
  listNewestNeeds,
  type NeedCard,
  selectProvidersToNotify,
} from './queries.js';
import {
  type BrowseArea,
  type BrowsePage,
  type BrowseQuery,
  distanceCursorSchema,
} from './schemas.js';
import { createSearchPatterns } from './search-text.js';

// The first page starts from a position before every need, so all pages share one statement.
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const BEFORE_NEWEST = { time: new Date('9999-01-01'), id: NIL_UUID };
const BEFORE_NEAREST = { distanceKm: -1, id: NIL_UUID };

function getBrowseArea(
  profile: ProviderProfileRow,
  { lat, lng }: BrowseQuery,
  locale: Locale,
): BrowseArea {
  const devicePoint = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  const usesDevicePoint = devicePoint !== undefined && isInsideGreece(devicePoint);
  const origin = usesDevicePoint ? devicePoint : { lat: profile.baseLat, lng: profile.baseLng };
  return {
    ...origin,
    radiusKm: profile.radiusKm,
    regionName: findNearestTown(origin).name[locale],
    source: usesDevicePoint ? 'device' : 'base',
    isDeviceOutsideGreece: devicePoint !== undefined && !usesDevicePoint,
  };
}

async function listPage(
  database: Database,
  filter: BrowseFilter,
  { sort, cursor, limit }: BrowseQuery,
  locale: Locale,
): Promise<Page<NeedCard>> {
  if (filter.categories.length === 0) return { items: [], nextCursor: null };
  const parameters = { ...filter, locale, rowCount: limit + 1 };
  if (sort === 'nearest') {
    const { distanceKm, id } = decodeCursor(distanceCursorSchema, cursor) ?? BEFORE_NEAREST;
    const rows = await listNearestNeeds(database, {
      ...parameters,
      cursorValue: distanceKm,
      cursorId: id,
    });
    return createPage(rows, limit, (row) => ({ distanceKm: row.distanceKm, id: row.id }));
  }
  const { time, id } = decodeCursor(timeCursorSchema, cursor) ?? BEFORE_NEWEST;
  const rows = await listNewestNeeds(database, { ...parameters, cursorValue: time, cursorId: id });
  return createPage(rows, limit, (row) => ({ time: row.createdAt, id: row.id }));
}

export async function browseNeeds(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  user: User,
  query: BrowseQuery,
): Promise<BrowsePage> {
  const profile = await findProviderProfile(database, user.id);
  if (!profile) {
    throw new ProblemError('provider_profile_required', `user ${user.id} has no provider profile`);
  }

  const area = getBrowseArea(profile, query, user.locale);
  const filter: BrowseFilter = {
    providerId: user.id,
    categories: profile.categories.filter((value) => !query.category || value === query.category),
    lat: area.lat,
    lng: area.lng,
    radiusKm: area.radiusKm,
    searchPatterns: createSearchPatterns(query.search ?? ''),
    now: clock.getTime(),
  };
  return { area, ...(await listPage(database, filter, query, user.locale)) };
}

export async function notifyMatchingProviders(
  unitOfWork: UnitOfWork,
  needId: string,
): Promise<void> {
  const { database, now } = unitOfWork;
  const need = await lockNeed(database, needId);
  if (!need || getEffectiveStatus(need, now) !== 'open' || need.hiddenReason !== null) return;
  const recipients = selectProvidersToNotify(database, need);
  await notifySelectedUsers(unitOfWork, recipients, { kind: 'new_need', needId });
}
