import type { visit as english } from '../en/visit';

export const visit: typeof english = {
  title: 'Ραντεβού',
  empty: 'Κλείστε μέρα και ώρα. Θα σας το θυμίσουμε την προηγουμένη.',
  status: {
    sent: 'Περιμένει επιβεβαίωση',
    received: 'Νέα πρόταση',
    confirmed: 'Επιβεβαιώθηκε',
    lapsed: 'Δεν επιβεβαιώθηκε',
  },
  at: 'στις {{time}}',
  propose: 'Πρότεινε μέρα και ώρα',
  change: 'Άλλαξε την ώρα',
  confirm: 'Με βολεύει',
  confirmLabel: 'Με βολεύει, επιβεβαίωση ραντεβού',
  counterPropose: 'Άλλη ώρα',
  confirmed: 'Το ραντεβού κλείστηκε.',
  sheet: {
    title: 'Πότε σε βολεύει;',
    date: 'Μέρα',
    time: 'Ώρα',
    datePicker: 'Μέρα του ραντεβού',
    timePicker: 'Ώρα του ραντεβού',
    hint: 'Το ραντεβού κλείνει μόλις το επιβεβαιώσει η άλλη πλευρά.',
    replacesConfirmed: 'Η ώρα που συμφωνήσατε παύει να ισχύει. Η νέα θέλει ξανά επιβεβαίωση.',
    timePassed: 'Αυτή η ώρα πέρασε. Διάλεξε μια επόμενη.',
    submit: 'Στείλε την πρόταση',
    sent: 'Η πρότασή σου στάλθηκε.',
  },
};
