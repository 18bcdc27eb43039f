/* Removes browser styling that a phone does not have. Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* react-native-web paints the thumb of a checked Switch teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
