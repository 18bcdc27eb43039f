import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Dependencies } from '../src/dependencies.js';
import { categorySchema, localeSchema, verificationStatusSchema } from '../src/http/schemas.js';
import { issueToken } from '../src/modules/auth/service.js';
import type { User } from '../src/modules/users/schemas.js';

export const HERAKLION = { lat: 35.3387, lng: 25.1442 };

const providerProfileSchema = z.object({
  categories: z.array(categorySchema).default(['technical']),
  bio: z.string().default('Υδραυλικά και θέρμανση στο Ηράκλειο από το 2009.'),
  baseLat: z.number().default(HERAKLION.lat),
  baseLng: z.number().default(HERAKLION.lng),
  radiusKm: z.int().default(30),
  verification: verificationStatusSchema.default('verified'),
});

export const accountInputSchema = z.object({
  authSubject: z.string().default(() => randomUUID()),
  displayName: z.string().nullable().default('Ελένη Μαρκάκη'),
  phone: z.string().nullable().default('+306912345678'),
  locale: localeSchema.default('el'),
  isAgent: z.boolean().default(false),
  suspensionReason: z.string().optional(),
  provider: providerProfileSchema.optional(),
});
export type AccountInput = z.input<typeof accountInputSchema>;

export interface Account {
  authSubject: string;
  token: string;
  user: User;
}

/** Writes a signed-in account straight to the database, without onboarding or verification. */
export async function createAccount(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  input: AccountInput,
): Promise<Account> {
  const { provider, ...columns } = accountInputSchema.parse(input);
  const now = clock.getTime();
  const user = await database
    .insertInto('users')
    .values({ ...columns, isProvider: provider !== undefined, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (provider) {
    await database
      .insertInto('providerProfiles')
      .values({ ...provider, userId: user.id })
      .execute();
  }
  const token = await issueToken(database, user.id, 'app', now);
  return { authSubject: columns.authSubject, token, user };
}
