import { BadgeCheck, Flag, type LucideIcon, Scale } from 'lucide-react';
import type { CaseKind } from '../api/types';

export const caseIcons: Record<CaseKind, LucideIcon> = {
  verification: BadgeCheck,
  dispute: Scale,
  report: Flag,
};
