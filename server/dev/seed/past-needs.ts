import { pickCyclically } from '../pick-cyclically.js';
import type { Subject } from './people.js';
import type { NeedScenario } from './scenario.js';

const PAST_NEED_COUNT = 30;
const HOURS_BETWEEN_NEEDS = 11 * 24;

const tasks = [
  {
    title: 'Αλλαγή μπαταρίας μπάνιου',
    description: 'Η μπαταρία της μπανιέρας στάζει και θέλει αντικατάσταση.',
    budgetEuros: 120,
  },
  {
    title: 'Τοποθέτηση κλιματιστικού',
    description: 'Νέο κλιματιστικό στο υπνοδωμάτιο, με τρία μέτρα σωλήνωση.',
    budgetEuros: 220,
  },
  {
    title: 'Σέρβις λέβητα πετρελαίου',
    description: 'Ετήσια συντήρηση του λέβητα, με φύλλο ελέγχου καυσαερίων.',
    budgetEuros: 150,
  },
  {
    title: 'Επισκευή ηλιακού',
    description: 'Ο ηλιακός θερμοσίφωνας δεν ζεσταίνει και χάνει υγρά.',
    budgetEuros: 320,
  },
  {
    title: 'Αντικατάσταση σωμάτων καλοριφέρ',
    description: 'Δύο παλιά σώματα στο σαλόνι θέλουν αλλαγή και εξαέρωση.',
    budgetEuros: 400,
  },
  {
    title: 'Νέες πρίζες στην κουζίνα',
    description: 'Τέσσερις πρίζες πάνω από τον πάγκο, σε δική τους ασφάλεια.',
    budgetEuros: 200,
  },
  {
    title: 'Πιεστικό νερού',
    description: 'Προμήθεια και σύνδεση πιεστικού στο ντεπόζιτο της ταράτσας.',
    budgetEuros: 350,
  },
];
const reviews = [
  { stars: 5, text: 'Στην ώρα που είπαμε, καθαρή δουλειά και η τιμή ακριβώς όση η προσφορά.' },
  { stars: 5, text: 'Βρήκε αμέσως τη βλάβη και μου εξήγησε τι έφταιγε.' },
  { stars: 4, text: 'Καλή δουλειά, με μια μικρή καθυστέρηση στο ραντεβού.' },
  { stars: 5, text: '' },
  { stars: 5, text: 'Άψογη συνεννόηση. Θα ξαναπροτιμήσω.' },
  { stars: 5, text: 'Τελείωσε σε μία ώρα και μάζεψε τα πάντα φεύγοντας.' },
  { stars: 3, text: 'Χρειάστηκε δεύτερη επίσκεψη, αλλά χωρίς επιπλέον χρέωση.' },
  { stars: 5, text: 'Πολύ προσεγμένη δουλειά.' },
  { stars: 4, text: 'Όλα εντάξει και σε λογική τιμή.' },
];
const clients: Subject[] = [
  'client-2',
  'client-3',
  'client-4',
  'client-2',
  'client-3',
  'client-4',
  'client-1',
];
const winners: Subject[] = ['provider-1', 'provider-2', 'provider-1', 'provider-3', 'provider-1'];
const priceRatios = [0.7, 0.85, 0.75, 0.65];

/** A year of paid work in Heraklion, behind the ratings, earnings and price guide. */
export const pastNeeds: NeedScenario[] = Array.from({ length: PAST_NEED_COUNT }, (_, index) => {
  const task = pickCyclically(tasks, index);
  const winner = pickCyclically(winners, index);
  const euros = Math.round((task.budgetEuros * pickCyclically(priceRatios, index)) / 5) * 5;
  return {
    ...task,
    client: pickCyclically(clients, index + Math.floor(index / tasks.length)),
    address: 'heraklionSouth',
    category: 'technical',
    ageHours: (PAST_NEED_COUNT - index) * HOURS_BETWEEN_NEEDS,
    status: 'paid',
    quotes: [
      { provider: winner, euros, message: 'Η τιμή περιλαμβάνει υλικά και εργασία.' },
      {
        provider: winner === 'provider-1' ? 'provider-2' : 'provider-1',
        euros: euros + 15,
        message: 'Μπορώ να έρθω μέσα στην εβδομάδα.',
      },
    ],
    review: pickCyclically(reviews, index),
  };
});
