import type { Database } from '../../database/database.js';

export async function findDocumentVerificationId(
  database: Database,
  photoId: string,
): Promise<string | undefined> {
  const document = await database
    .selectFrom('verificationDocs')
    .innerJoin('verifications', 'verifications.id', 'verificationId')
    .select('verificationId')
    .where('photoId', '=', photoId)
    .orderBy('verifications.createdAt', 'desc')
    .executeTakeFirst();
  return document?.verificationId;
}

/** True for a dispute's photo, and for the photo of a disputed or reported need. */
export async function isEvidencePhoto(database: Database, photoId: string): Promise<boolean> {
  const needPhotos = database
    .selectFrom('needPhotos')
    .select('photoId')
    .where('photoId', '=', photoId);
  const row = await database
    .selectFrom('disputePhotos')
    .select('photoId')
    .where('photoId', '=', photoId)
    .unionAll(needPhotos.innerJoin('disputes', 'disputes.needId', 'needPhotos.needId'))
    .unionAll(
      needPhotos.innerJoin('reports', 'targetId', 'needId').where('targetType', '=', 'need'),
    )
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
