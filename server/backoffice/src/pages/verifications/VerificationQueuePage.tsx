import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { SearchFilter, SegmentFilter } from '../../components/Filters';
import { QueuePage } from '../../components/QueuePage';
import { useFormat } from '../../hooks/use-format';
import { useVerificationQueue, verificationStatuses } from '../../hooks/use-verifications';

export function VerificationQueuePage(): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const list = useVerificationQueue();
  return (
    <QueuePage
      kind="verification"
      list={list}
      filters={
        <>
          <SegmentFilter
            name="status"
            label={t('queue.status')}
            options={verificationStatuses}
            renderOption={(status) => t(`statusFilter.${status}`)}
          />
          <SearchFilter name="search" label={t('verification.search')} />
        </>
      }
      describeRow={({ providerName, categories }) => ({
        leading: <Avatar name={providerName} />,
        title: formatName(providerName),
        subtitle: categories.map((category) => t(`category.${category}`)).join(' · '),
      })}
      columns={[{ header: t('verification.documents'), renderCell: (row) => row.documentCount }]}
    />
  );
}
