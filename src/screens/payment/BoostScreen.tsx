export function BoostScreen(): null {
  return null;
}
