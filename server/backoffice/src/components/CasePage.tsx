import type { UseQueryResult } from '@tanstack/react-query';
import { ArrowRight, ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, type To, useLocation, useNavigate } from 'react-router';
import { getProblemCode } from '../api/client';
import type { Case, CaseKind, Decision, Schemas } from '../api/types';
import { formatReference, useFormat } from '../hooks/use-format';
import { useWaitingCounts } from '../hooks/use-waiting-counts';
import { NotFoundPage } from '../pages/NotFoundPage';
import { DecisionCard } from './DecisionCard';
import { Page } from './Page';
import { QueryView } from './QueryView';
import { StatusBadge } from './StatusBadge';

interface CasePageProps<Data extends Case> {
  kind: CaseKind;
  query: UseQueryResult<Data>;
  getTitle(data: Data): string;
  /** The language of the one user who reads the agent's reason. */
  getRecipientLocale?(data: Data): Schemas['Locale'] | undefined;
  renderEvidence(data: Data): ReactNode;
  renderDetails(data: Data): ReactNode;
  sendDecision(id: string, decision: Decision<Data['allowedActions'][number]>): Promise<void>;
}

// The statuses of decided cases that can be reversed. The guidance is for the first decision only.
const reversibleStatuses: Case['status'][] = ['approved', 'author_suspended'];

export function CasePage<Data extends Case>({
  kind,
  query,
  getTitle,
  getRecipientLocale,
  renderEvidence,
  renderDetails,
  sendDecision,
}: CasePageProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { search } = useLocation();
  const navigate = useNavigate();
  const count = useWaitingCounts()?.[kind];
  const { data } = query;

  const queueLocation: To = { pathname: `/${kind}s`, search };
  const getCaseLocation = (id: string): To => ({ pathname: `/${kind}s/${id}`, search });

  // The case is fetched again first, because other agents have been deciding this queue too.
  async function openNextCase(): Promise<void> {
    const nextCaseId = (await query.refetch()).data?.nextCaseId;
    await navigate(nextCaseId ? getCaseLocation(nextCaseId) : queueLocation);
  }

  const code = getProblemCode(query.error);
  if (code === 'not_found' || code === 'validation_failed') return <NotFoundPage />;

  return (
    <Page
      title={data ? getTitle(data) : t(`${kind}.caseTitle`)}
      subtitle={
        data && (
          <>
            <StatusBadge status={data.status} />
            {t(`${kind}.caseTitle`)} {formatReference(data.id)} · {formatAge(data.createdAt)}
          </>
        )
      }
      leading={
        <Link className="icon-button" to={queueLocation} aria-label={t('case.backToQueue')}>
          <ChevronLeft />
        </Link>
      }
      trailing={
        data?.nextCaseId && (
          <>
            {count ? (
              <span className="secondary-text">{t('case.waitingCount', { count })}</span>
            ) : null}
            <Link className="button secondary" to={getCaseLocation(data.nextCaseId)}>
              {t('case.next')}
              <ArrowRight />
            </Link>
          </>
        )
      }
    >
      <QueryView query={query}>
        {(caseData) => (
          <div key={caseData.id} className="case">
            <div className="stack">{renderEvidence(caseData)}</div>
            <div className="stack case-details">
              <DecisionCard<Data['allowedActions'][number]>
                caseData={caseData}
                caseTitle={getTitle(caseData)}
                guidance={
                  reversibleStatuses.includes(caseData.status) ? undefined : t(`${kind}.guidance`)
                }
                recipientLocale={getRecipientLocale?.(caseData)}
                sendDecision={(decision) => sendDecision(caseData.id, decision)}
                openNextCase={openNextCase}
              />
              {renderDetails(caseData)}
            </div>
          </div>
        )}
      </QueryView>
    </Page>
  );
}
