import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Συμπλήρωσε αυτό το πεδίο.',
  choiceRequired: 'Κάνε μια επιλογή για να συνεχίσεις.',
  tooShort: 'Γράψε τουλάχιστον {{min}} χαρακτήρες.',
  tooLong: 'Γράψε έως {{max}} χαρακτήρες.',
  amountInvalid: 'Γράψε ένα ποσό, π.χ. 150 ή 149,50.',
  amountTooLow: 'Το ελάχιστο ποσό είναι {{amount}}.',
  amountTooHigh: 'Το μέγιστο ποσό είναι {{amount}}.',
  phoneInvalid: 'Γράψε ένα ελληνικό τηλέφωνο με 10 ψηφία.',
  tooSmall: 'Είναι κάτω από το ελάχιστο.',
  tooBig: 'Ξεπερνά το μέγιστο.',
  invalid: 'Έλεγξε αυτό το πεδίο.',
  discard: {
    title: 'Να απορριφθούν οι αλλαγές;',
    message: 'Ό,τι συμπλήρωσες εδώ θα χαθεί.',
    draftMessage: 'Μπορείς να τις κρατήσεις ως πρόχειρο και να συνεχίσεις αργότερα.',
    confirm: 'Απόρριψη',
    keepDraft: 'Αποθήκευση ως πρόχειρο',
    cancel: 'Συνέχεια επεξεργασίας',
  },
};
