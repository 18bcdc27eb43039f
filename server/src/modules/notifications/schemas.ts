import { z } from 'zod';
import type { NotificationKind } from '../../database/generated/schema.js';
import { createPageSchema } from '../../http/pagination.js';
import { categorySchema, createTextSchema, idSchema } from '../../http/schemas.js';
import { groupByKind } from './groups.js';

const notificationKindSchema = z
  .enum(Object.keys(groupByKind) as NotificationKind[])
  .meta({ id: 'NotificationKind' });

const notificationGroupSchema = z
  .enum(['messages', 'new_needs', 'quotes', 'progress', 'visits', 'payments', 'support'])
  .meta({ id: 'NotificationGroup' });

const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: notificationKindSchema,
    needId: z.uuid().nullable(),
    needTitle: z.string().nullable(),
    needCategory: z.union([categorySchema, z.null()]),
    note: z.string().nullable(),
    read: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int().meta({ description: 'Counts up to 100' }),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const readRequestSchema = z.object({
  ids: z.array(idSchema).min(1).max(50).optional().meta({ description: 'All, when absent' }),
});

export const preferencesSchema = z
  .object({ mutedGroups: z.array(notificationGroupSchema) })
  .meta({ id: 'NotificationPreferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferenceUpdateSchema = z.object({
  group: notificationGroupSchema,
  isMuted: z.boolean(),
});
export type PreferenceUpdate = z.infer<typeof preferenceUpdateSchema>;

export const pushTokenSchema = z.object({ token: createTextSchema({ min: 1, max: 512 }) });
