/** The need's client and, from the award on, its provider. */
export function getPartyIds(need: {
  clientId: string;
  awardedProviderId: string | null;
}): string[] {
  return [need.clientId, need.awardedProviderId].filter((userId) => userId !== null);
}
