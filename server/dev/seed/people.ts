import type { Category } from '../../src/database/generated/schema.js';
import { HERAKLION, type AccountInput } from '../accounts.js';

export const addresses = {
  heraklion: { ...HERAKLION, addressText: 'Δαιδάλου 12, Ηράκλειο' },
  heraklionSouth: { lat: 35.3224, lng: 25.1389, addressText: 'Λεωφ. Κνωσού 84, Ηράκλειο' },
  gazi: { lat: 35.3256, lng: 25.0669, addressText: 'Ελ. Βενιζέλου 40, Γάζι' },
  archanes: { lat: 35.2369, lng: 25.1603, addressText: 'Καπετανάκη 7, Αρχάνες' },
  athens: { lat: 37.9685, lng: 23.7438, addressText: 'Υμηττού 96, Αθήνα' },
  thessaloniki: { lat: 40.6323, lng: 22.9441, addressText: 'Τσιμισκή 58, Θεσσαλονίκη' },
  patras: { lat: 38.2462, lng: 21.7351, addressText: 'Κορίνθου 210, Πάτρα' },
  larissa: { lat: 39.6372, lng: 22.4202, addressText: 'Παπαναστασίου 31, Λάρισα' },
};
export type AddressKey = keyof typeof addresses;

function describeProvider(
  displayName: string,
  addressKey: AddressKey,
  categories: Category[],
  bio: string,
): AccountInput {
  const { lat, lng } = addresses[addressKey];
  // Verification is seeded through the API, so that each provider has a case in the back office.
  return {
    displayName,
    provider: { baseLat: lat, baseLng: lng, categories, bio, verification: 'none' },
  };
}

/** Keyed by sign-in subject. */
export const people = {
  'client-1': { displayName: 'Ελένη Μαρκάκη' },
  'client-2': { displayName: 'Μαρία Σταυρουλάκη' },
  'client-3': { displayName: 'Δημήτρης Κουναλάκης' },
  'client-4': { displayName: 'Σοφία Παπαδάκη' },
  'client-5': { displayName: 'Κώστας Οικονόμου' },
  'client-6': { displayName: 'Ιωάννα Γεωργίου' },
  'provider-1': describeProvider(
    'Νίκος Παππάς',
    'heraklion',
    ['technical', 'home', 'property_renovation'],
    'Υδραυλικά και θέρμανση σε όλο το Ηράκλειο από το 2009. Γραπτή εγγύηση σε κάθε δουλειά.',
  ),
  'provider-2': describeProvider(
    'Άννα Καραλή',
    'heraklionSouth',
    ['technical', 'property_renovation'],
    'Μηχανολόγος με δικό μου συνεργείο. Κλιματισμός, ανακαινίσεις και βαψίματα.',
  ),
  'provider-3': describeProvider(
    'Γιώργος Μανάς',
    'heraklion',
    ['technical', 'home'],
    'Αδειούχος ηλεκτρολόγος. Αναλαμβάνω βλάβες και μικροεπισκευές αυθημερόν.',
  ),
  'provider-4': describeProvider(
    'Κατερίνα Λαμπράκη',
    'heraklion',
    ['education', 'professional'],
    'Μαθηματικός με 12 χρόνια εμπειρίας σε Γυμνάσιο και Λύκειο.',
  ),
  'provider-5': describeProvider(
    'Θανάσης Βλάχος',
    'athens',
    ['technical', 'property_renovation'],
    'Ανακαινίσεις διαμερισμάτων στο κέντρο της Αθήνας.',
  ),
  'provider-6': describeProvider(
    'Χριστίνα Τσολάκη',
    'thessaloniki',
    ['professional', 'personal'],
    'Λογίστρια Α΄ τάξης για ελεύθερους επαγγελματίες και μικρές επιχειρήσεις.',
  ),
  'provider-pending': describeProvider(
    'Στέλιος Βασιλάκης',
    'gazi',
    ['technical'],
    'Ψυκτικός. Συντήρηση και εγκατάσταση κλιματιστικών.',
  ),
  'provider-pending-2': describeProvider(
    'Βασιλική Ανδρέου',
    'patras',
    ['home'],
    'Καθαρισμοί σπιτιών και γραφείων στην Πάτρα.',
  ),
  'support-1': { displayName: 'Δήμητρα Αλεξίου', isAgent: true },
} satisfies Record<string, AccountInput>;
export type Subject = keyof typeof people;
