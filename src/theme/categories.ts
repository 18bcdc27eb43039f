import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';

import type { PastelName } from './pastels';

/** In display order. */
export const categories = [
  'property_renovation',
  'education',
  'technical',
  'home',
  'professional',
  'personal',
] as const;

export type Category = (typeof categories)[number];

export const categoryIcons: Record<Category, LucideIcon> = {
  property_renovation: PaintRoller,
  education: GraduationCap,
  technical: Wrench,
  home: House,
  professional: BriefcaseBusiness,
  personal: Sparkles,
};

export const categoryPastels: Record<Category, PastelName> = {
  property_renovation: 'orange',
  education: 'blue',
  technical: 'yellow',
  home: 'green',
  professional: 'violet',
  personal: 'pink',
};
