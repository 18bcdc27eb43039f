import type { Notification } from '../src/hooks/useNotifications';
import type { Thread } from '../src/hooks/useThreads';

export const threadKey = {
  needId: '00000000-0000-4000-8000-0000000000a1',
  providerId: '00000000-0000-4000-8000-0000000000b1',
};

/** A thread as its client sees it. */
export function createThread(overrides: Partial<Thread> = {}): Thread {
  return {
    ...threadKey,
    viewerRole: 'client',
    needTitle: 'Replace water heater',
    needCategory: 'technical',
    needStatus: 'open',
    otherParty: { id: threadKey.providerId, displayName: 'Nikos Pappas', isDeleted: false },
    quote: { amountCents: 21_000, startDate: '2027-01-14', status: 'active' },
    lastMessage: null,
    lastActivityAt: new Date().toISOString(),
    unreadCount: 0,
    isLowestQuote: true,
    visit: null,
    sendRefusal: null,
    ...overrides,
  };
}

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    kind: 'new_quote',
    needId: threadKey.needId,
    needTitle: 'Replace water heater',
    needCategory: 'technical',
    note: null,
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
