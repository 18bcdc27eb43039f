import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    headline: 'Εσύ ορίζεις το όριο. Οι\u00a0επαγγελματίες ρίχνουν την τιμή.',
    example: {
      budget: 'Παράδειγμα με όριο {{amount}}',
      first: 'Πρώτη προσφορά',
      second: 'Δεύτερη προσφορά',
      lowest: 'Χαμηλότερη τιμή',
    },
    savings: 'Εξοικονόμησε έως 40%',
    verified: 'Μόνο επαληθευμένοι επαγγελματίες',
    payment: 'Πληρώνεις αφού γίνει η δουλειά',
    signIn: 'Σύνδεση με Google',
    consent:
      'Συνεχίζοντας αποδέχεσαι τους <terms>Όρους</terms> και την <privacy>Πολιτική απορρήτου</privacy>.',
    language: 'Γλώσσα',
  },
  onboarding: {
    title: 'Καλώς ήρθες',
    subtitle: 'Δύο στοιχεία και ξεκινάς.',
    submit: 'Ξεκίνα',
    next: {
      title: 'Τι ακολουθεί',
      client: {
        title: 'Θέλεις να γίνει μια δουλειά;',
        description: 'Φτιάξε δωρεάν ένα αίτημα και σύγκρινε τις προσφορές.',
      },
      provider: {
        title: 'Είσαι επαγγελματίας;',
        description: 'Ξεκίνα από το Προφίλ σου. Δεν πληρώνεις προμήθεια.',
      },
    },
    signOut: 'Σύνδεση με άλλο λογαριασμό',
  },
  contact: {
    name: 'Ονοματεπώνυμο',
    nameHint: 'Φαίνεται στις συνεργασίες και στις αξιολογήσεις σου.',
    phone: 'Τηλέφωνο',
    phoneHint: 'Η άλλη πλευρά το βλέπει μόνο αφού γίνει δεκτή μια προσφορά.',
  },
};
