import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CasePage } from '../../components/CasePage';
import { PersonCard } from '../../components/PersonCard';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Tile } from '../../components/Tile';
import { useFormat } from '../../hooks/use-format';
import { decideReport, useReport } from '../../hooks/use-reports';
import { contentIcons } from './content-icons';

function ReportEvidence({ report }: { report: Schemas['ReportCase'] }): ReactNode {
  const { t } = useTranslation();
  const { targetType, content, status, openReportCount, decisionReason, liftReason } = report;
  return (
    <>
      <Card title={t('report.content')}>
        <div className="reported-content">
          <div className="identity">
            <Tile icon={contentIcons[targetType]} />
            <strong>{content.title || t(`report.targetTypes.${targetType}`)}</strong>
            {content.stars !== null && (
              <Badge tone="warning">{t('report.stars', { stars: content.stars })}</Badge>
            )}
          </div>
          <p className="user-text">{content.text || t('case.noText')}</p>
          <PhotoGrid photoIds={content.photos} />
        </div>
        {status === 'open' && openReportCount > 1 && (
          <p className="notice tone-warning">
            <Flag />
            {t('report.openReports', { count: openReportCount })}
          </p>
        )}
      </Card>
      <Card
        title={t('report.complaint')}
        accessory={<Badge tone="danger">{t(`report.reasons.${report.reason}`)}</Badge>}
      >
        <p className="user-text">{report.description || t('case.noText')}</p>
      </Card>
      {decisionReason && (
        <Card title={t('case.reason')}>
          <p className="user-text">{decisionReason}</p>
        </Card>
      )}
      {liftReason && (
        <Card title={t('report.liftReason')}>
          <p className="user-text">{liftReason}</p>
        </Card>
      )}
    </>
  );
}

export function ReportPage(): ReactNode {
  const { id = '' } = useParams();
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const query = useReport(id);
  return (
    <CasePage
      kind="report"
      query={query}
      getTitle={({ targetType, author }) =>
        `${t(`report.targetTypes.${targetType}`)}: ${formatName(author?.displayName ?? null)}`
      }
      getRecipientLocale={({ author }) => author?.locale}
      renderEvidence={(report) => <ReportEvidence report={report} />}
      renderDetails={({ author, reporter }) => (
        <>
          {author && <PersonCard title={t('report.author')} person={author} />}
          {reporter && <PersonCard title={t('report.reporter')} person={reporter} />}
        </>
      )}
      sendDecision={decideReport}
    />
  );
}
