import { z } from 'zod';

export const actorRoleSchema = z.enum(['client', 'provider', 'agent', 'system']);

export const needStatusSchema = z
  .enum([
    'open',
    'awarded',
    'done_by_provider',
    'completed',
    'paid',
    'cancelled',
    'expired',
    'disputed',
  ])
  .meta({ id: 'NeedStatus' });
