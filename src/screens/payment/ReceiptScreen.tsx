import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { IconText } from '../../components/IconText';
import { IconTile } from '../../components/IconTile';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import { useReceipt, type Receipt } from '../../hooks/usePayments';
import type { ScreenProps } from '../../navigation/types';
import { AmountBreakdown } from './AmountBreakdown';

function ReceiptNote({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation('payment');
  const { formatMoney } = useFormatters();
  const { amountCents, status } = receipt.payment;
  const savedCents = receipt.budgetCents - amountCents;

  if (status === 'refunded')
    return <Band tone="primary" icon={Undo2} text={t('receipt.refunded')} />;
  if (receipt.viewerRole === 'provider') {
    return (
      <Band
        tone="success"
        icon={HandCoins}
        text={t('receipt.kept', { amount: formatMoney(amountCents) })}
      />
    );
  }
  if (savedCents === 0) return null;
  return (
    <Band
      tone="success"
      icon={PiggyBank}
      text={t('receipt.saved', { amount: formatMoney(savedCents) })}
    />
  );
}

function ReceiptDetails({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation(['payment', 'common']);
  const { formatExactMoney, formatTimestamp } = useFormatters();
  const getNeedTitle = useNeedTitle();
  const { payment } = receipt;
  const isRefunded = payment.status === 'refunded';
  return (
    <ScrollBody>
      <Card>
        <View className="items-center gap-2 py-2">
          <IconTile
            icon={isRefunded ? Undo2 : CircleCheck}
            tone={isRefunded ? 'neutral' : 'success'}
            size="large"
          />
          <Text variant="display">{formatExactMoney(payment.amountCents)}</Text>
          <Text color="secondary" className="text-center">
            {getNeedTitle(receipt)}
          </Text>
          <StatusPill kind="payment" status={payment.status} />
        </View>
        <Divider />
        <DetailRow
          label={t('receipt.date')}
          value={formatTimestamp(payment.settledAt ?? payment.createdAt)}
        />
        <DetailRow label={t('payer')} value={receipt.clientName ?? t('common:deletedUser')} />
        <DetailRow label={t('payee')} value={receipt.providerName ?? t('common:deletedUser')} />
        <DetailRow label={t('method')} value={t('card')} />
        <View>
          <Text color="secondary">{t('receipt.reference')}</Text>
          <Text variant="caption" selectable>
            {payment.providerRef}
          </Text>
        </View>
      </Card>
      <Card>
        <AmountBreakdown amountCents={payment.amountCents} />
        <ReceiptNote receipt={receipt} />
      </Card>
      <IconText icon={Info} text={t('receipt.footnote')} className="px-1" />
    </ScrollBody>
  );
}

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactElement {
  const { needId } = route.params;
  const { t } = useTranslation('payment');
  const query = useReceipt(needId);
  return (
    <Screen
      header={<StackHeader title={t('receipt.title')} />}
      footer={
        query.data && (
          <Button
            variant="secondary"
            label={t('receipt.openNeed')}
            onPress={() => navigation.popTo('NeedDetail', { needId })}
          />
        )
      }
    >
      <QueryView query={query}>{(receipt) => <ReceiptDetails receipt={receipt} />}</QueryView>
    </Screen>
  );
}
