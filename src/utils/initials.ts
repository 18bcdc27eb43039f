const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** The first letters of the first and last word. Greek capitals carry no accent, so it is removed. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').normalize('NFD').replace(COMBINING_MARKS, '').toUpperCase();
}
