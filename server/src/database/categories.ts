import type { Category } from './generated/schema.js';

export const allCategories = [
  'property_renovation',
  'education',
  'technical',
  'home',
  'professional',
  'personal',
] as const satisfies Category[];
