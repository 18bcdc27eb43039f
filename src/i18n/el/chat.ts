import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Συνομιλία',
  client: 'Πελάτης',
  history: 'Ιστορικό μηνυμάτων',
  offline: 'Εκτός σύνδεσης. Θα σταλούν μόλις συνδεθείς.',
  unread_one: '{{count}} αδιάβαστο μήνυμα',
  unread_other: '{{count}} αδιάβαστα μηνύματα',
  empty: {
    title: 'Δεν έχεις μηνύματα ακόμα',
    client: {
      message: 'Κάθε προσφορά που παίρνεις ανοίγει μια συνομιλία με τον επαγγελματία.',
      action: 'Νέο αίτημα',
    },
    provider: {
      message: 'Κάθε προσφορά που στέλνεις ανοίγει μια συνομιλία με τον πελάτη.',
      action: 'Δες δουλειές',
    },
  },
  preview: {
    quote: 'Προσφορά {{amount}}',
    own: 'Εσύ: {{body}}',
    queued: 'Σε αναμονή: {{body}}',
    failed: 'Δεν στάλθηκε: {{body}}',
  },
  start: {
    title: 'Ξεκίνα τη συνομιλία',
    client: 'Ρώτα τι περιλαμβάνει η τιμή και πότε μπορεί να ξεκινήσει η δουλειά.',
    provider: 'Ρώτα ό,τι χρειάζεσαι για τη δουλειά ή εξήγησε την τιμή σου.',
  },
  quote: {
    active: 'Προσφορά · από {{date}}',
    accepted: 'Συμφωνημένη τιμή',
    closed: 'Προσφορά',
    lowest: 'Χαμηλότερη τιμή',
  },
  visit: { proposed: 'Πρόταση για ραντεβού: {{time}}', confirmed: 'Ραντεβού: {{time}}' },
  composer: {
    label: 'Μήνυμα',
    placeholder: 'Γράψε μήνυμα',
    tooLong: 'Ένα μήνυμα χωράει έως {{max}} χαρακτήρες.',
  },
  mark: { queued: 'Σε αναμονή', failed: 'Δεν στάλθηκε · Δες επιλογές' },
  messageLabel: {
    received: '{{text}}. Ήρθε στις {{time}}',
    queued: 'Εσύ: {{text}}. Σε αναμονή',
    failed: 'Εσύ: {{text}}. Δεν στάλθηκε',
    sent: 'Εσύ: {{text}}. Στάλθηκε στις {{time}}',
    read: 'Εσύ: {{text}}. Στάλθηκε στις {{time}} και διαβάστηκε',
  },
  message: {
    title: 'Μήνυμα',
    report: 'Αναφορά μηνύματος',
    hidden: 'Η υποστήριξη αφαίρεσε αυτό το μήνυμα.',
    erased: 'Το μήνυμα διαγράφηκε.',
  },
  failed: { title: 'Το μήνυμα δεν στάλθηκε', remove: 'Αφαίρεση μηνύματος' },
  menu: {
    openNeed: { client: 'Δες το αίτημα', provider: 'Δες τη δουλειά' },
    openProfile: 'Δες το προφίλ',
  },
};
