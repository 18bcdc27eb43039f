import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CasePage } from '../../components/CasePage';
import { Facts } from '../../components/Facts';
import { PersonCard } from '../../components/PersonCard';
import { PhotoGrid } from '../../components/PhotoGrid';
import { decideDispute, useDispute } from '../../hooks/use-disputes';
import { useFormat } from '../../hooks/use-format';
import { ChatCard } from './ChatCard';
import { PaymentCard } from './PaymentCard';
import { TimelineCard } from './TimelineCard';

function AgreementCards({
  dispute: { need, quote },
}: {
  dispute: Schemas['DisputeCase'];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { status, statusBeforeDispute } = need;
  return (
    <div className="card-pair">
      <Card
        title={t('dispute.need')}
        accessory={<Badge tone="neutral">{t(`needStatus.${status}`)}</Badge>}
      >
        <p className="user-text">{need.description || t('case.noText')}</p>
        <PhotoGrid photoIds={need.photos} />
        <Facts
          facts={[
            [t('dispute.category'), t(`category.${need.category}`)],
            [t('dispute.address'), need.addressText],
            [
              t('dispute.statusBefore'),
              statusBeforeDispute && t(`needStatus.${statusBeforeDispute}`),
            ],
          ]}
        />
      </Card>
      <Card title={t('dispute.quote')}>
        <p className="user-text">{quote.message || t('case.noText')}</p>
        <Facts
          facts={[
            [t('dispute.amount'), formatMoney(quote.amountCents)],
            [t('dispute.startDate'), formatDate(quote.startDate)],
          ]}
        />
      </Card>
    </div>
  );
}

export function DisputePage(): ReactNode {
  const { id = '' } = useParams();
  const { t } = useTranslation();
  const query = useDispute(id);
  return (
    <CasePage
      kind="dispute"
      query={query}
      getTitle={({ need }) => need.title || t(`category.${need.category}`)}
      renderEvidence={(dispute) => (
        <>
          <TimelineCard dispute={dispute} />
          <AgreementCards dispute={dispute} />
          <ChatCard disputeId={dispute.id} />
        </>
      )}
      renderDetails={(dispute) => (
        <>
          <PaymentCard dispute={dispute} />
          <PersonCard title={t('person.client')} person={dispute.client} />
          <PersonCard title={t('person.provider')} person={dispute.provider} />
        </>
      )}
      sendDecision={decideDispute}
    />
  );
}
