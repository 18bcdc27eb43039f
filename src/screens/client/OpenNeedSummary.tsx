import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { PriceBar } from '../../components/PriceBar';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import { useNow } from '../../hooks/useNow';
import { NeedContent } from '../need/NeedContent';

function CollapsibleDescription({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('needs');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Divider />
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-3 min-h-11 flex-row items-center gap-2 active:opacity-70"
      >
        <Text variant="caption" weight="semibold" color="accent" className="flex-1">
          {need.photoCount > 0
            ? t('detail.descriptionWithPhotos', { count: need.photoCount })
            : t('detail.description')}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="accent" />
      </Pressable>
      {isExpanded && <NeedContent need={need} />}
    </>
  );
}

/** The price bar. Once there are quotes, it also holds the description, so that they come first. */
export function OpenNeedSummary({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation('needs');
  const { formatTimeUntil } = useFormatters();
  // Keeps the time left current.
  useNow();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill kind="need" status={need.status} />
        <IconText
          icon={Clock}
          text={t('detail.endsIn', { duration: formatTimeUntil(need.deadline) })}
        />
      </View>
      <PriceBar
        budgetCents={need.budgetCents}
        amountsCents={need.quotes.map((quote) => quote.amountCents)}
      />
      {need.quotes.length > 0 && <CollapsibleDescription need={need} />}
    </Card>
  );
}
