import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type {
  VerificationDocKind,
  Verifications,
  VerificationStatus,
} from '../../database/generated/schema.js';

export type VerificationRow = Selectable<Verifications>;

interface VerificationDoc {
  kind: VerificationDocKind;
  photoId: string;
}

/** Returns false, and changes nothing, unless the profile has one of the statuses in `from`. */
export async function updateVerificationStatus(
  database: Database,
  userId: string,
  { from, to }: { from: VerificationStatus[]; to: VerificationStatus },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('providerProfiles')
    .set({ verification: to })
    .where('userId', '=', userId)
    .where('verification', 'in', from)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function findLatestVerification(
  database: Database,
  userId: string,
): Promise<VerificationRow | undefined> {
  return database
    .selectFrom('verifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function lockVerification(
  database: Database,
  verificationId: string,
): Promise<VerificationRow | undefined> {
  return database
    .selectFrom('verifications')
    .selectAll()
    .where('id', '=', verificationId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function listVerificationDocs(
  database: Database,
  verificationId: string,
): Promise<VerificationDoc[]> {
  return database
    .selectFrom('verificationDocs')
    .select(['kind', 'photoId'])
    .where('verificationId', '=', verificationId)
    .orderBy('position')
    .execute();
}

export async function insertVerification(
  database: Database,
  verification: Insertable<Verifications>,
  docs: VerificationDoc[],
): Promise<void> {
  const { id } = await database
    .insertInto('verifications')
    .values(verification)
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('verificationDocs')
    .values(docs.map((doc, position) => ({ ...doc, verificationId: id, position })))
    .execute();
}

export async function updateVerification(
  database: Database,
  verificationId: string,
  changes: Updateable<Verifications>,
): Promise<void> {
  await database
    .updateTable('verifications')
    .set(changes)
    .where('id', '=', verificationId)
    .execute();
}
