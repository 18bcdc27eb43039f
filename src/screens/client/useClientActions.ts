import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/ActionSheet';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import type { Schemas } from '../../services/apiTypes';

export type ClientSheet = 'menu' | 'cancel' | 'raise_budget' | 'mark_received';

type ActionName = Schemas['NeedAction'] | 'receipt' | 'help';

interface ClientActions {
  primaryAction: SheetAction | undefined;
  secondaryAction: SheetAction | undefined;
  menuActions: SheetAction[];
}

/** Labels the need's allowed actions, and assigns them to the footer and the menu. */
export function useClientActions(
  need: NeedDetail,
  openSheet: (sheet: ClientSheet) => void,
): ClientActions {
  const { t } = useTranslation('needs');
  const { formatMoney } = useFormatters();
  const { navigate } = useNavigation();
  const needId = need.id;

  const actions = {
    edit: {
      label: t('action.edit'),
      icon: Pencil,
      onPress: () => navigate('EditNeed', { needId }),
    },
    raise_budget: {
      label: t('action.raiseBudget'),
      icon: TrendingUp,
      onPress: () => openSheet('raise_budget'),
    },
    cancel: {
      label: t('action.cancel'),
      icon: Ban,
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
    repost: {
      label: t('action.repost'),
      icon: RotateCcw,
      onPress: () => navigate('PostNeed', { repostNeedId: needId }),
    },
    mark_received: {
      label: t('action.markReceived'),
      icon: Check,
      onPress: () => openSheet('mark_received'),
    },
    pay: {
      label: t('action.pay', { amount: formatMoney(need.awardedAmountCents ?? 0) }),
      icon: CreditCard,
      onPress: () => navigate('Payment', { needId }),
    },
    review: {
      label: t('action.review'),
      icon: Star,
      onPress: () => navigate('Review', { needId }),
    },
    open_dispute: {
      label: t('action.dispute'),
      icon: TriangleAlert,
      onPress: () => navigate('DisputeForm', { needId }),
    },
    receipt: {
      label: t('action.receipt'),
      icon: ReceiptText,
      onPress: () => navigate('Receipt', { needId }),
    },
    help: { label: t('action.help'), icon: CircleQuestionMark, onPress: () => navigate('Help') },
  } satisfies Partial<Record<ActionName, SheetAction>>;

  const availableNames = new Set<ActionName>([...need.allowedActions, 'help']);
  if (need.payment?.status === 'succeeded' || need.payment?.status === 'refunded') {
    availableNames.add('receipt');
  }
  const selectActions = (...names: (keyof typeof actions)[]): SheetAction[] =>
    names.filter((name) => availableNames.has(name)).map((name) => actions[name]);

  return {
    primaryAction: selectActions('mark_received', 'pay', 'review', 'repost')[0],
    secondaryAction: selectActions('open_dispute', 'receipt')[0],
    menuActions: selectActions('edit', 'raise_budget', 'receipt', 'open_dispute', 'help', 'cancel'),
  };
}
