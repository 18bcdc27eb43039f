export const photos = {
  add: 'Add',
  addTo: 'Add a photo: {{label}}',
  sheetTitle: 'Add a photo',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  remove: 'Remove photo {{number}}',
  uploading: 'Uploading photo {{number}}',
  retry: 'Upload photo {{number}} again',
  pickError: {
    denied: 'Timio has no access to the camera. Allow it in Settings, or choose from your gallery.',
    failed: 'We could not open that photo. Try another one.',
  },
  position: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  unavailable: 'The photo could not be loaded',
};
