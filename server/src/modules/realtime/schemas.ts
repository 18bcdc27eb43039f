import type { z } from 'zod';

export const frameSchemas: z.ZodType[] = [];
