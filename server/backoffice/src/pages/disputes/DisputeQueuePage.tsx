import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentFilter, SelectFilter } from '../../components/Filters';
import { QueuePage } from '../../components/QueuePage';
import { caseIcons } from '../../components/case-icons';
import { Tile } from '../../components/Tile';
import { disputeReasons, disputeStatuses, useDisputeQueue } from '../../hooks/use-disputes';
import { useFormat } from '../../hooks/use-format';

export function DisputeQueuePage(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatName } = useFormat();
  const list = useDisputeQueue();
  return (
    <QueuePage
      kind="dispute"
      list={list}
      filters={
        <>
          <SegmentFilter
            name="status"
            label={t('queue.status')}
            options={disputeStatuses}
            renderOption={(status) => t(`statusFilter.${status}`)}
          />
          <SelectFilter
            name="reason"
            label={t('queue.reason')}
            anyLabel={t('queue.anyReason')}
            options={disputeReasons}
            renderOption={(reason) => t(`dispute.reasons.${reason}`)}
          />
        </>
      }
      describeRow={({ title, category, clientName, providerName }) => ({
        leading: <Tile icon={caseIcons.dispute} />,
        title: title || t(`category.${category}`),
        subtitle: `${formatName(clientName)} · ${formatName(providerName)}`,
      })}
      columns={[
        { header: t('queue.reason'), renderCell: ({ reason }) => t(`dispute.reasons.${reason}`) },
        { header: t('dispute.amount'), renderCell: ({ amountCents }) => formatMoney(amountCents) },
      ]}
    />
  );
}
