import { ClipboardList, type LucideIcon, MessageCircle, Star, User } from 'lucide-react';
import type { Schemas } from '../../api/types';

export const contentIcons: Record<Schemas['ReportTargetType'], LucideIcon> = {
  need: ClipboardList,
  profile: User,
  review: Star,
  message: MessageCircle,
};
