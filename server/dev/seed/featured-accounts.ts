import { people, type Subject } from './people.js';

const descriptions: [Subject, string][] = [
  ['client-1', 'Client in Heraklion'],
  ['provider-1', 'Verified provider'],
  ['provider-2', 'Verified provider'],
  ['provider-3', 'Verified provider'],
  ['provider-pending', 'Provider awaiting verification'],
  ['support-1', 'Support agent'],
];

/** The seeded accounts that the development sign-in offers. */
export const featuredAccounts = descriptions.map(([subject, description]) => ({
  subject,
  displayName: people[subject].displayName,
  description,
}));
