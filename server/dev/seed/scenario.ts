import type { Category, NeedStatus } from '../../src/database/generated/schema.js';
import type { AddressKey, Subject } from './people.js';

export interface QuoteScenario {
  provider: Subject;
  euros: number;
  message: string;
  isBoosted?: boolean;
}

/** A need and its history. The first quote is the one that is accepted. */
export interface NeedScenario {
  client: Subject;
  address: AddressKey;
  category: Category;
  title: string;
  description: string;
  budgetEuros: number;
  ageHours: number;
  deadlineDays?: number;
  photoCount?: number;
  status: NeedStatus;
  quotes?: QuoteScenario[];
  /** Between the client and the first quote's provider, who writes first. They alternate. */
  messages?: string[];
  review?: { stars: number; text: string };
  isReported?: boolean;
}
