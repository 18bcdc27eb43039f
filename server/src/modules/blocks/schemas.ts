import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const blockParamsSchema = z.object({ userId: idSchema });

export const blockSchema = z
  .object({ userId: z.uuid(), displayName: z.string().nullable(), createdAt: z.date() })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;
