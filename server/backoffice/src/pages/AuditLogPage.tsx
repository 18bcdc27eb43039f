import { Eye, ScrollText, UserCog } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Schemas } from '../api/types';
import { actionBehaviors } from '../components/decision-actions';
import { EmptyState } from '../components/EmptyState';
import { SegmentFilter } from '../components/Filters';
import { Page } from '../components/Page';
import { type Column, PagedTable } from '../components/PagedTable';
import { Tile } from '../components/Tile';
import { auditTypes, useAuditLog } from '../hooks/use-audit-log';
import { formatReference, useFormat } from '../hooks/use-format';

type AuditEntry = Schemas['AuditEntry'];

function ActionTile({ action }: Pick<AuditEntry, 'action'>): ReactNode {
  if (action === 'view_document') return <Tile icon={Eye} tone="neutral" />;
  if (action === 'grant_role' || action === 'revoke_role')
    return <Tile icon={UserCog} tone="warning" />;
  const { icon, variant } = actionBehaviors[action];
  return <Tile icon={icon} tone={variant === 'danger' ? 'danger' : 'accent'} />;
}

function AuditTarget({
  entry: { targetType, targetId, targetName },
}: {
  entry: AuditEntry;
}): ReactNode {
  const { t } = useTranslation();
  const reference = formatReference(targetId);
  if (targetType === 'user') return targetName ?? reference;
  return (
    <>
      <Link className="row-link" to={`/${targetType}s/${targetId}`}>
        {t(`${targetType}.caseTitle`)} {reference}
      </Link>
      <small>{targetName}</small>
    </>
  );
}

export function AuditLogPage(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const list = useAuditLog();

  const columns: Column<AuditEntry>[] = [
    {
      header: t('audit.action'),
      renderCell: ({ action }) => (
        <span className="identity">
          <ActionTile action={action} />
          <strong>{t(`actions.${action}.done`)}</strong>
        </span>
      ),
    },
    { header: t('audit.target'), renderCell: (entry) => <AuditTarget entry={entry} /> },
    {
      header: t('audit.agent'),
      renderCell: ({ agentId, agentName }) =>
        agentId === null ? t('audit.command') : (agentName ?? formatReference(agentId)),
    },
    {
      header: t('audit.time'),
      renderCell: ({ createdAt }) => <time dateTime={createdAt}>{formatDateTime(createdAt)}</time>,
    },
  ];

  return (
    <Page title={t('audit.title')} subtitle={t('audit.subtitle')}>
      <div className="filters">
        <SegmentFilter
          name="type"
          label={t('audit.action')}
          options={auditTypes}
          renderOption={(type) => t(`audit.types.${type}`)}
        />
      </div>
      <PagedTable
        list={list}
        columns={columns}
        emptyState={
          <EmptyState
            icon={ScrollText}
            tone="accent"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
