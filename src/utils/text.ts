/** Counts Unicode code points after trimming, as the server and the database do. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}
