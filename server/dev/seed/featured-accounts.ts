/** The seeded accounts that the development sign-in offers. */
export const featuredAccounts = [
  { subject: 'client-1', displayName: 'Ελένη Μαρκάκη', description: 'Client in Heraklion' },
  { subject: 'provider-1', displayName: 'Νίκος Παππάς', description: 'Verified provider' },
  { subject: 'provider-2', displayName: 'Άννα Καραλή', description: 'Verified provider' },
  { subject: 'provider-3', displayName: 'Γιώργος Μανάς', description: 'Verified provider' },
  {
    subject: 'provider-pending',
    displayName: 'Στέλιος Βασιλάκης',
    description: 'Provider awaiting verification',
  },
  { subject: 'support-1', displayName: 'Δήμητρα Αλεξίου', description: 'Support agent' },
] as const;
