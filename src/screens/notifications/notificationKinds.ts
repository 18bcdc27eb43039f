import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Scale from 'lucide-react-native/icons/scale';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import type { NotificationKind } from '../../hooks/useNotifications';
import type { Tone } from '../../theme/tones';

interface KindPresentation {
  icon: LucideIcon;
  tone: Tone;
  /** The screen that it opens, when that is not its need's detail. */
  screen?: 'QuoteForm' | 'Verification' | 'Help';
}

export const notificationKinds: Record<NotificationKind, KindPresentation> = {
  new_need: { icon: BriefcaseBusiness, tone: 'primary' },
  new_quote: { icon: Tag, tone: 'primary' },
  outbid: { icon: ArrowDown, tone: 'warning', screen: 'QuoteForm' },
  budget_raised: { icon: TrendingUp, tone: 'primary' },
  no_quotes: { icon: Lightbulb, tone: 'warning' },
  quote_won: { icon: Trophy, tone: 'success' },
  quote_lost: { icon: CircleMinus, tone: 'neutral' },
  need_expired: { icon: Hourglass, tone: 'neutral' },
  need_cancelled: { icon: CircleX, tone: 'neutral' },
  work_done: { icon: CircleCheck, tone: 'success' },
  work_received: { icon: ThumbsUp, tone: 'success' },
  auto_completed: { icon: ClockCheck, tone: 'primary' },
  payment_reminder: { icon: CreditCard, tone: 'warning' },
  payment_succeeded: { icon: CreditCard, tone: 'success' },
  payment_failed: { icon: CreditCard, tone: 'danger' },
  paid: { icon: Banknote, tone: 'success' },
  review_received: { icon: Star, tone: 'warning' },
  visit_proposed: { icon: CalendarPlus, tone: 'primary' },
  visit_confirmed: { icon: CalendarCheck, tone: 'success' },
  visit_reminder: { icon: CalendarClock, tone: 'primary' },
  dispute_opened: { icon: TriangleAlert, tone: 'danger' },
  dispute_updated: { icon: MessageSquareWarning, tone: 'warning' },
  dispute_resolved: { icon: Scale, tone: 'primary' },
  dispute_withdrawn: { icon: Undo2, tone: 'neutral' },
  verification_approved: { icon: BadgeCheck, tone: 'success', screen: 'Verification' },
  verification_rejected: { icon: BadgeX, tone: 'danger', screen: 'Verification' },
  verification_revoked: { icon: ShieldOff, tone: 'danger', screen: 'Verification' },
  content_hidden: { icon: EyeOff, tone: 'danger', screen: 'Help' },
  account_suspended: { icon: Ban, tone: 'danger', screen: 'Help' },
  suspension_lifted: { icon: UserRoundCheck, tone: 'success', screen: 'Help' },
  deletion_requested: { icon: UserRoundX, tone: 'warning' },
};

export function isNotificationKind(kind: unknown): kind is NotificationKind {
  return typeof kind === 'string' && Object.hasOwn(notificationKinds, kind);
}
