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

/** True for the photo of a dispute, of a report or of a disputed need. */
export async function isEvidencePhoto(database: Database, photoId: string): Promise<boolean> {
  const row = await database
    .selectFrom('disputePhotos')
    .select('photoId')
    .where('photoId', '=', photoId)
    .unionAll(database.selectFrom('reportPhotos').select('photoId').where('photoId', '=', photoId))
    .unionAll(
      database
        .selectFrom('needPhotos')
        .innerJoin('disputes', 'disputes.needId', 'needPhotos.needId')
        .select('photoId')
        .where('photoId', '=', photoId),
    )
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
