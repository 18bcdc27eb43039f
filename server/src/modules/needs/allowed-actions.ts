import type { PartyRole } from '../../database/generated/schema.js';
import { canOpenDispute } from '../disputes/rules.js';
import { isReviewEditable } from '../reviews/rules.js';
import { isRestricted } from '../users/rules.js';
import type { User } from '../users/schemas.js';
import { canConfirmVisit, canProposeVisit } from '../visits/rules.js';
import { getPartyRole } from './parties.js';
import type { NeedAction, NeedDetail } from './schemas.js';
import { getEffectiveStatus, isTransitionAllowed } from './state-machine.js';
import type { NeedRow } from './transition-queries.js';

interface ActionContext extends Pick<
  NeedDetail,
  'viewerVerification' | 'ownQuote' | 'ownReview' | 'visit'
> {
  need: NeedRow;
  viewer: User;
  /** Counts the quotes in every status. */
  hasReceivedQuote: boolean;
  hasActiveQuote: boolean;
  disputes: Parameters<typeof canOpenDispute>[1];
  now: Date;
}

type Permissions = Partial<Record<NeedAction, boolean>>;

/** What a suspended user, or one who has requested deletion, can still do. */
const finishingActions: NeedAction[] = [
  'mark_done',
  'mark_received',
  'pay',
  'open_dispute',
  'propose_visit',
  'confirm_visit',
];

function getClientPermissions(context: ActionContext): Permissions {
  const { need, now } = context;
  const status = getEffectiveStatus(need, now);
  return {
    accept: isTransitionAllowed('accept', status, 'client') && context.hasActiveQuote,
    cancel: isTransitionAllowed('cancel', status, 'client'),
    edit: status === 'open' && !context.hasReceivedQuote,
    raise_budget: status === 'open',
    repost: (status === 'expired' || status === 'cancelled') && need.hiddenReason === null,
    pay: status === 'completed',
  };
}

function getProviderPermissions(context: ActionContext): Permissions {
  const { need, now, ownQuote } = context;
  const canQuote =
    getEffectiveStatus(need, now) === 'open' && context.viewerVerification === 'verified';
  const hasOwnActiveQuote = ownQuote?.status === 'active';
  return {
    quote: canQuote && !hasOwnActiveQuote,
    edit_quote: canQuote && hasOwnActiveQuote,
    withdraw_quote: canQuote && hasOwnActiveQuote,
    boost: canQuote && hasOwnActiveQuote && !ownQuote.boosted,
  };
}

function getPartyPermissions(context: ActionContext, role: PartyRole): Permissions {
  const { need, viewer, ownReview, now } = context;
  return {
    mark_done: isTransitionAllowed('mark_done', need.status, role),
    mark_received: isTransitionAllowed('mark_received', need.status, role),
    review: need.status === 'paid' && ownReview === null,
    edit_review: ownReview !== null && isReviewEditable(ownReview, now),
    open_dispute: canOpenDispute(need, context.disputes, viewer.id),
    propose_visit: canProposeVisit(need),
    confirm_visit: canConfirmVisit(need, context.visit, viewer.id, now),
  };
}

/** Maps a need's status and the viewer's role to the requests that the server would accept. */
export function getAllowedActions(context: ActionContext): NeedAction[] {
  const { need, viewer } = context;
  const partyRole = getPartyRole(need, viewer.id);
  const permissions: Permissions = {
    ...(partyRole === 'client' ? getClientPermissions(context) : getProviderPermissions(context)),
    ...(partyRole && getPartyPermissions(context, partyRole)),
  };

  return (Object.keys(permissions) as NeedAction[]).filter(
    (action) => permissions[action] && (!isRestricted(viewer) || finishingActions.includes(action)),
  );
}
