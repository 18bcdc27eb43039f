export function BrowserMap(): null {
  return null;
}
