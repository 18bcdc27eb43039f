import { z } from 'zod';
import { photoSizes } from './files.js';

export const photoQuerySchema = z.object({ size: z.enum(photoSizes).default('full') });
