import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentFilter, SelectFilter } from '../../components/Filters';
import { QueuePage } from '../../components/QueuePage';
import { Tile } from '../../components/Tile';
import { useFormat } from '../../hooks/use-format';
import {
  reportReasons,
  reportStatuses,
  reportTargetTypes,
  useReportQueue,
} from '../../hooks/use-reports';
import { contentIcons } from './content-icons';

export function ReportQueuePage(): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const list = useReportQueue();
  return (
    <QueuePage
      kind="report"
      list={list}
      filters={
        <>
          <SegmentFilter
            name="status"
            label={t('queue.status')}
            options={reportStatuses}
            renderOption={(status) => t(`statusFilter.${status}`)}
          />
          <SelectFilter
            name="targetType"
            label={t('report.type')}
            anyLabel={t('report.anyType')}
            options={reportTargetTypes}
            renderOption={(targetType) => t(`report.targetTypes.${targetType}`)}
          />
          <SelectFilter
            name="reason"
            label={t('queue.reason')}
            anyLabel={t('queue.anyReason')}
            options={reportReasons}
            renderOption={(reason) => t(`report.reasons.${reason}`)}
          />
        </>
      }
      describeRow={({ targetType, authorName }) => ({
        leading: <Tile icon={contentIcons[targetType]} />,
        title: t(`report.targetTypes.${targetType}`),
        subtitle: formatName(authorName),
      })}
      columns={[
        {
          header: t('report.excerpt'),
          renderCell: ({ excerpt }) => (
            <span className="excerpt">{excerpt || t('case.noText')}</span>
          ),
        },
        { header: t('queue.reason'), renderCell: ({ reason }) => t(`report.reasons.${reason}`) },
      ]}
    />
  );
}
