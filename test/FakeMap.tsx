export function FakeMap(): null {
  return null;
}
