import { type Insertable, sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Photos } from '../../database/generated/schema.js';
import { isBlockedBetween } from '../blocks/block-queries.js';

export async function insertPhoto(database: Database, photo: Insertable<Photos>): Promise<void> {
  await database.insertInto('photos').values(photo).execute();
}

/** The row lock keeps the clean-up job from deleting a photo that is about to be attached. */
export async function lockOwnPhotos(
  database: Database,
  userId: string,
  photoIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('photos')
    .select('id')
    .where('id', '=', sql<string>`any(${photoIds}::uuid[])`)
    .where('ownerId', '=', userId)
    .forKeyShare()
    .execute();
  return rows.map((row) => row.id);
}

export async function isPhotoVisible(
  database: Database,
  userId: string,
  photoId: string,
  now: Date,
): Promise<boolean> {
  const verifiedProvider = database
    .selectFrom('providerProfiles')
    .select('userId')
    .where('userId', '=', userId)
    .where('verification', '=', 'verified');

  const visibleNeed = database
    .selectFrom('needPhotos')
    .innerJoin('needs', 'needs.id', 'needPhotos.needId')
    .select('needs.id')
    .where('needPhotos.photoId', '=', photoId)
    .where('needs.hiddenReason', 'is', null)
    .where((need) =>
      need.or([
        need('needs.awardedProviderId', '=', userId),
        need.and([
          need('needs.status', '=', 'open'),
          need('needs.deadline', '>', now),
          need.exists(verifiedProvider),
          need.not(isBlockedBetween(need.ref('needs.clientId'), userId)),
        ]),
      ]),
    );

  const ownDispute = database
    .selectFrom('disputePhotos')
    .innerJoin('disputeEvents', 'disputeEvents.id', 'disputePhotos.disputeEventId')
    .innerJoin('disputes', 'disputes.id', 'disputeEvents.disputeId')
    .innerJoin('needs', 'needs.id', 'disputes.needId')
    .select('needs.id')
    .where('disputePhotos.photoId', '=', photoId)
    .where((need) => need.or({ 'needs.clientId': userId, 'needs.awardedProviderId': userId }));

  const row = await database
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where((photo) =>
      photo.or([
        photo('ownerId', '=', userId),
        photo.exists(visibleNeed),
        photo.exists(ownDispute),
      ]),
    )
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteUnattachedPhotos(
  database: Database,
  uploadedBefore: Date,
): Promise<string[]> {
  const rows = await database
    .deleteFrom('photos')
    .where('createdAt', '<', uploadedBefore)
    .where(({ and, not, exists, selectFrom }) =>
      and(
        (['needPhotos', 'disputePhotos', 'verificationDocs'] as const).map((table) =>
          not(exists(selectFrom(table).select('photoId').whereRef('photoId', '=', 'photos.id'))),
        ),
      ),
    )
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}
