import type { Schemas } from '../src/services/apiTypes';

export const openingEvent: Schemas['DisputeEvent'] = {
  id: 1,
  kind: 'opened',
  actorRole: 'client',
  text: 'The new heater leaks at the joint.',
  photos: [],
  createdAt: '2026-01-10T10:00:00.000Z',
};

/** An open dispute, as the client who opened it sees it. */
export function createDispute(fields: Partial<Schemas['Dispute']> = {}): Schemas['Dispute'] {
  return {
    id: 'dispute-1',
    needId: 'need-1',
    openedBy: 'client-1',
    reason: 'quality',
    description: openingEvent.text,
    photos: [],
    status: 'open',
    resolutionNote: null,
    createdAt: openingEvent.createdAt,
    events: [openingEvent],
    viewerRole: 'client',
    otherPartyName: 'Nikos Pappas',
    need: { title: 'Replace a water heater', category: 'technical', amountCents: 21_000 },
    allowedActions: ['reply', 'withdraw'],
    ...fields,
  };
}
