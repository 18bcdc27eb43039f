import { clsx } from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { floatingShadow } from '../../theme/shadows';

const BUDGET_CENTS = 30000;
const HIGHER_QUOTES = [
  { labelKey: 'first', amountCents: 28000, className: 'mx-7' },
  { labelKey: 'second', amountCents: 24500, className: 'mx-3.5' },
] as const;
const LOWEST_QUOTE = { amountCents: 21000, saving: '−30%' };

/** Three quotes that undercut each other, labelled as an example. */
export function AuctionIllustration(): ReactElement {
  const { t } = useTranslation('auth');
  const { formatMoney } = useFormatters();
  return (
    <View accessible className="gap-2">
      <Text variant="caption" weight="medium" color="white" className="text-center">
        {t('welcome.example.budget', { amount: formatMoney(BUDGET_CENTS) })}
      </Text>
      {HIGHER_QUOTES.map(({ labelKey, amountCents, className }) => (
        <View
          key={labelKey}
          className={clsx(
            'flex-row items-center gap-2.5 rounded-card bg-overlay px-4 py-3',
            className,
          )}
        >
          <Icon icon={ArrowDown} size={18} color="white" />
          <Text weight="medium" color="white" className="flex-1">
            {t(`welcome.example.${labelKey}`)}
          </Text>
          <Text variant="subheading" weight="bold" color="white">
            {formatMoney(amountCents)}
          </Text>
        </View>
      ))}
      <View
        className="flex-row items-center gap-2.5 rounded-card bg-surface py-3 pl-3 pr-4"
        style={floatingShadow}
      >
        <IconTile icon={Check} tone="success" size="small" />
        <Text weight="semibold" className="flex-1">
          {t('welcome.example.lowest')}
        </Text>
        <Pill tone="success" label={LOWEST_QUOTE.saving} />
        <Text variant="heading" color="success">
          {formatMoney(LOWEST_QUOTE.amountCents)}
        </Text>
      </View>
    </View>
  );
}
