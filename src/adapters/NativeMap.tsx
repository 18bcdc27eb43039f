export function NativeMap(): null {
  return null;
}
