import { z } from 'zod';
import { createPhotoIdsSchema, idSchema, verificationStatusSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const verificationSchema = z
  .object({
    status: verificationStatusSchema,
    hasProviderProfile: z.boolean(),
    /** The latest submission. */
    submission: z
      .object({
        idPhoto: z.uuid().nullable(),
        certificatePhotos: z.array(z.uuid()),
        isRevoked: z.boolean(),
        /** Support's reason for a rejection or revocation. */
        reason: z.string().nullable(),
        createdAt: z.date(),
        decidedAt: z.date().nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;

export const verificationInputSchema = z
  .object({
    idPhoto: idSchema,
    certificatePhotos: createPhotoIdsSchema(limits.certificateCount).default([]),
  })
  .refine(({ idPhoto, certificatePhotos }) => !certificatePhotos.includes(idPhoto), {
    message: 'contains idPhoto',
    path: ['certificatePhotos'],
  });
export type VerificationInput = z.infer<typeof verificationInputSchema>;
