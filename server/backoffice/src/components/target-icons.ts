import { BadgeCheck, Flag, type LucideIcon, Scale, UserCog } from 'lucide-react';
import type { Schemas } from '../api/types';

export const targetIcons: Record<Schemas['AuditEntry']['targetType'], LucideIcon> = {
  verification: BadgeCheck,
  dispute: Scale,
  report: Flag,
  user: UserCog,
};
