import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { recordAuditEntry } from './audit-service.js';
import { findDocumentVerificationId, isEvidencePhoto } from './photo-queries.js';

/** Answers 404 for a photo that belongs to no case, and logs the view of a verification document. */
export async function authorizePhotoView(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  agentId: string,
  photoId: string,
): Promise<void> {
  const targetId = await findDocumentVerificationId(database, photoId);
  if (targetId) {
    await recordAuditEntry(
      { database, now: clock.getTime() },
      { agentId, action: 'view_document', targetType: 'verification', targetId, photoId },
    );
  } else if (!(await isEvidencePhoto(database, photoId))) {
    throw new ProblemError('not_found', `photo ${photoId} was not found`);
  }
}
