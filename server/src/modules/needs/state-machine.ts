import type { NeedEventKind, NeedStatus } from '../../database/generated/schema.js';
import type { ActorRole } from './parties.js';

export type Transition = Exclude<NeedEventKind, 'post'>;

interface TransitionRule {
  from: NeedStatus[];
  to: NeedStatus | 'status_before_dispute';
  actors: ActorRole[];
}

export const transitionRules: Record<Transition, TransitionRule> = {
  accept: { from: ['open'], to: 'awarded', actors: ['client'] },
  cancel: { from: ['open'], to: 'cancelled', actors: ['client', 'agent'] },
  expire: { from: ['open'], to: 'expired', actors: ['system'] },
  mark_done: { from: ['awarded'], to: 'done_by_provider', actors: ['provider'] },
  mark_received: { from: ['done_by_provider'], to: 'completed', actors: ['client'] },
  auto_complete: { from: ['done_by_provider'], to: 'completed', actors: ['system'] },
  pay: { from: ['completed'], to: 'paid', actors: ['system'] },
  open_dispute: {
    from: ['awarded', 'done_by_provider', 'completed'],
    to: 'disputed',
    actors: ['client', 'provider', 'system'],
  },
  withdraw_dispute: {
    from: ['disputed'],
    to: 'status_before_dispute',
    actors: ['client', 'provider'],
  },
  resolve_for_client: { from: ['disputed'], to: 'cancelled', actors: ['agent'] },
  // The charge follows the resolution, and `pay` follows a successful charge.
  resolve_for_provider: { from: ['disputed'], to: 'completed', actors: ['agent'] },
};

export function isTransitionAllowed(
  transition: Transition,
  status: NeedStatus,
  actorRole: ActorRole,
): boolean {
  const { from, actors } = transitionRules[transition];
  return from.includes(status) && actors.includes(actorRole);
}

/** An open need counts as expired from its deadline on, whether or not the expiry job has run. */
export function getEffectiveStatus(
  need: { status: NeedStatus; deadline: Date },
  now: Date,
): NeedStatus {
  return need.status === 'open' && need.deadline <= now ? 'expired' : need.status;
}
