import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CasePage } from '../../components/CasePage';
import { PersonCard } from '../../components/PersonCard';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormat } from '../../hooks/use-format';
import { decideVerification, useVerification } from '../../hooks/use-verifications';
import { DocumentsCard } from './DocumentsCard';

function VerificationDetails({
  verification,
}: {
  verification: Schemas['VerificationCase'];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { reason, provider, categories, bio, otherSubmissions } = verification;
  return (
    <>
      {reason && (
        <Card title={t('case.reason')}>
          <p className="user-text">{reason}</p>
        </Card>
      )}
      <PersonCard title={t('person.provider')} person={provider}>
        <div className="badges">
          {categories.map((category) => (
            <Badge key={category} tone="accent">
              {t(`category.${category}`)}
            </Badge>
          ))}
        </div>
        {bio && <p className="user-text secondary-text">{bio}</p>}
      </PersonCard>
      {otherSubmissions.length > 0 && (
        <Card title={t('verification.otherSubmissions')}>
          {otherSubmissions.map((submission) => (
            <div key={submission.id}>
              <div className="card-header">
                <Link to={`/verifications/${submission.id}`}>
                  {formatDate(submission.createdAt)}
                </Link>
                <StatusBadge status={submission.status} />
              </div>
              <small className="user-text">{submission.reason}</small>
            </div>
          ))}
        </Card>
      )}
    </>
  );
}

export function VerificationPage(): ReactNode {
  const { id = '' } = useParams();
  const { formatName } = useFormat();
  const query = useVerification(id);
  return (
    <CasePage
      kind="verification"
      query={query}
      getTitle={({ provider }) => formatName(provider.displayName)}
      getRecipientLocale={({ provider }) => provider.locale}
      renderEvidence={({ documents }) => <DocumentsCard documents={documents} />}
      renderDetails={(verification) => <VerificationDetails verification={verification} />}
      sendDecision={decideVerification}
    />
  );
}
