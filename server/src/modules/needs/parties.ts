import type { PartyRole } from '../../database/generated/schema.js';

export type ActorRole = PartyRole | 'agent' | 'system';

export interface NeedParties {
  clientId: string;
  awardedProviderId: string | null;
}

/** The need's client and, from the award on, its provider. */
export function getPartyIds(need: NeedParties): string[] {
  return [need.clientId, need.awardedProviderId].filter((userId) => userId !== null);
}

export function getOtherPartyIds(need: NeedParties, userId: string | null): string[] {
  return getPartyIds(need).filter((partyId) => partyId !== userId);
}

export function getPartyRole(need: NeedParties, userId: string): PartyRole | undefined {
  if (need.clientId === userId) return 'client';
  return need.awardedProviderId === userId ? 'provider' : undefined;
}

/** The role of whoever caused an event. An actor who is not a party is a support agent. */
export function getActorRole(need: NeedParties, actorId: string | null): ActorRole {
  return actorId === null ? 'system' : (getPartyRole(need, actorId) ?? 'agent');
}
