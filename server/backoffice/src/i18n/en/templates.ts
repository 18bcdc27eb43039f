/** Frequent reasons. The agent reads the label, and the user reads the text. */
export const templates = {
  unreadable: {
    label: 'Unreadable photo',
    text: 'We cannot read your ID. Take a new photo in good light, with the whole document showing.',
  },
  nameMismatch: {
    label: 'Different name',
    text: 'The name on your ID differs from your profile. Correct it under Profile, Name and phone, and send your documents again.',
  },
  wrongDocument: {
    label: 'Not an ID',
    text: 'We need a photo of your ID card or passport, from the side with your photo.',
  },
  expired: {
    label: 'Expired document',
    text: 'Your document has expired. Send one that is valid.',
  },
  spam: { label: 'Spam', text: 'Advertising and unrelated content are not allowed on Timio.' },
  offensive: {
    label: 'Offensive',
    text: 'Insults, threats and harassment are not allowed on Timio.',
  },
  fraud: { label: 'Scam', text: 'False or misleading content is not allowed on Timio.' },
};
