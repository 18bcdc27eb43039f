import type { Adapters } from '../src/adapters/adapters';

export const defaultApiPort = 4000;

/** What differs between a phone and the browser preview. DevApp adds sign-in and billing. */
export interface DevEnvironment {
  apiUrl: string;
  adapters: Omit<Adapters, 'googleSignIn' | 'billing'>;
}
