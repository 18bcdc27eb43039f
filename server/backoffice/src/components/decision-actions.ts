import {
  Ban,
  Check,
  Eye,
  EyeOff,
  House,
  type LucideIcon,
  ShieldOff,
  UserCheck,
  Wrench,
  X,
} from 'lucide-react';
import type { DecisionAction } from '../api/types';
import type { templates } from '../i18n/en/templates';

export type TemplateName = keyof typeof templates;
/** An action that asks before it is sent, and so has a question and a consequence to show. */
export type DialogAction = Exclude<DecisionAction, 'review_dispute'>;

interface ActionBehavior {
  icon: LucideIcon;
  variant: 'primary' | 'secondary' | 'danger';
  /** What the agent gives before the action is sent. */
  input: 'none' | 'confirmation' | 'reason' | 'note';
  templateNames?: readonly TemplateName[];
  opensNextCase: boolean;
}

const documentTemplateNames = ['unreadable', 'nameMismatch', 'wrongDocument', 'expired'] as const;
const contentTemplateNames = ['spam', 'offensive', 'fraud'] as const;

export const actionBehaviors: Record<DecisionAction, ActionBehavior> = {
  approve_verification: {
    icon: Check,
    variant: 'primary',
    input: 'confirmation',
    opensNextCase: true,
  },
  reject_verification: {
    icon: X,
    variant: 'danger',
    input: 'reason',
    templateNames: documentTemplateNames,
    opensNextCase: true,
  },
  revoke_verification: {
    icon: ShieldOff,
    variant: 'danger',
    input: 'reason',
    opensNextCase: false,
  },
  review_dispute: { icon: Eye, variant: 'primary', input: 'none', opensNextCase: false },
  resolve_for_client: { icon: House, variant: 'secondary', input: 'note', opensNextCase: true },
  resolve_for_provider: { icon: Wrench, variant: 'secondary', input: 'note', opensNextCase: true },
  dismiss_report: { icon: Check, variant: 'secondary', input: 'confirmation', opensNextCase: true },
  hide_content: {
    icon: EyeOff,
    variant: 'danger',
    input: 'reason',
    templateNames: contentTemplateNames,
    opensNextCase: true,
  },
  suspend_author: {
    icon: Ban,
    variant: 'danger',
    input: 'reason',
    templateNames: contentTemplateNames,
    opensNextCase: true,
  },
  lift_suspension: { icon: UserCheck, variant: 'secondary', input: 'reason', opensNextCase: false },
};

export function isDialogAction(action: DecisionAction): action is DialogAction {
  return actionBehaviors[action].input !== 'none';
}
