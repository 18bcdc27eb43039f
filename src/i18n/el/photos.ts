import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  add: 'Προσθήκη',
  addTo: 'Προσθήκη φωτογραφίας: {{label}}',
  sheetTitle: 'Προσθήκη φωτογραφίας',
  camera: 'Λήψη φωτογραφίας',
  gallery: 'Επιλογή από τη συλλογή',
  remove: 'Αφαίρεση φωτογραφίας {{number}}',
  uploading: 'Ανεβαίνει η φωτογραφία {{number}}',
  retry: 'Ανέβασε ξανά τη φωτογραφία {{number}}',
  pickError: {
    denied:
      'Το Timio δεν έχει πρόσβαση στην κάμερα. Δώσε άδεια από τις Ρυθμίσεις ή διάλεξε από τη συλλογή σου.',
    failed: 'Δεν μπορέσαμε να ανοίξουμε τη φωτογραφία. Δοκίμασε άλλη.',
  },
  position: 'Φωτογραφία {{number}} από {{total}}',
  previous: 'Προηγούμενη φωτογραφία',
  next: 'Επόμενη φωτογραφία',
  unavailable: 'Η φωτογραφία δεν φορτώθηκε',
};
