import {
  sql,
  type Expression,
  type ExpressionBuilder,
  type Insertable,
  type SqlBool,
} from 'kysely';
import type { Database } from '../../database/database.js';
import type { DB, Photos } from '../../database/generated/schema.js';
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
    .innerJoin('users', 'users.id', 'providerProfiles.userId')
    .select('userId')
    .where('userId', '=', userId)
    .where('verification', '=', 'verified')
    .where('suspensionReason', 'is', null)
    .where('deletionRequestedAt', 'is', null);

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
          need.not(isBlockedBetween(userId, need.ref('needs.clientId'))),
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

function isUnattached({
  and,
  not,
  exists,
  selectFrom,
}: ExpressionBuilder<DB, 'photos'>): Expression<SqlBool> {
  const tables = ['needPhotos', 'disputePhotos', 'reportPhotos', 'verificationDocs'] as const;
  return and(
    tables.map((table) =>
      not(exists(selectFrom(table).select('photoId').whereRef('photoId', '=', 'photos.id'))),
    ),
  );
}

/** Call it in a transaction. It skips a photo that another transaction is attaching. */
export async function deleteUnattachedPhotos(
  database: Database,
  uploadedBefore: Date,
): Promise<string[]> {
  const lockedRows = await database
    .selectFrom('photos')
    .select('id')
    .where('createdAt', '<', uploadedBefore)
    .where((photo) => photo.not('isAttachmentChecked'))
    .forUpdate()
    .skipLocked()
    .execute();
  const anyLockedId = sql<string>`any(${lockedRows.map((row) => row.id)})`;
  // A new statement also sees an attachment that committed just before its photo was locked.
  const rows = await database
    .deleteFrom('photos')
    .where('id', '=', anyLockedId)
    .where(isUnattached)
    .returning('id')
    .execute();
  await database
    .updateTable('photos')
    .set({ isAttachmentChecked: true })
    .where('id', '=', anyLockedId)
    .execute();
  return rows.map((row) => row.id);
}
