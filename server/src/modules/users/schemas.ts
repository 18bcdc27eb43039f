import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { createTextSchema, localeSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';

const greekPhoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phone = parsePhoneNumberFromString(text, 'GR');
    if (phone?.country === 'GR' && phone.isValid()) return phone.number;
    context.addIssue({
      code: 'custom',
      message: 'is not a Greek phone number',
      params: { code: 'invalid_phone' },
    });
    return z.NEVER;
  });

export const userSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable(),
    phone: z.string().nullable(),
    locale: localeSchema,
    isProvider: z.boolean(),
    createdAt: z.date(),
    deletionRequestedAt: z.date().nullable(),
    suspensionReason: z.string().nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    displayName: createTextSchema(limits.displayNameLength),
    phone: greekPhoneSchema,
    locale: localeSchema,
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
