import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import type { NeedDetail } from '../../hooks/useNeeds';
import { getActiveQuote } from '../../hooks/useQuotes';
import { useWatchedNeeds } from '../../hooks/useWatchedNeeds';
import { ContactCard } from '../need/ContactCard';
import { NeedDescription } from '../need/NeedDescription';
import { NeedHeader } from '../need/NeedHeader';
import { NeedTimeline } from '../need/NeedTimeline';
import { DisputeCard } from '../trust/DisputeCard';
import { VisitCard } from '../trust/VisitCard';
import { ClientRecordCard } from './ClientRecordCard';
import { ClosedNeedCard } from './ClosedNeedCard';
import { OpenNeedCard } from './OpenNeedCard';
import { OwnQuoteCard } from './OwnQuoteCard';
import { PaidNeedSections } from './PaidNeedSections';
import { ProviderNeedMenu } from './ProviderNeedMenu';
import { StandingCard } from './StandingCard';
import { useProviderNeedFooter } from './useProviderNeedFooter';
import { VerificationNotice } from './VerificationNotice';
import { WonNeedCard } from './WonNeedCard';

interface ProviderNeedDetailProps {
  need: NeedDetail;
  onRefresh: () => Promise<unknown>;
}

function OpenSections({ need }: { need: NeedDetail }): ReactElement {
  const { viewerVerification, standing, ownQuote } = need;
  return (
    <>
      {viewerVerification && viewerVerification !== 'verified' && (
        <VerificationNotice status={viewerVerification} />
      )}
      <OpenNeedCard need={need} />
      {standing && (
        <StandingCard
          standing={standing}
          budgetCents={need.budgetCents}
          ownAmountCents={getActiveQuote(need)?.amountCents ?? null}
        />
      )}
      {ownQuote && <OwnQuoteCard need={need} quote={ownQuote} />}
      <ClientRecordCard client={need.client} />
    </>
  );
}

function WonSections({ need }: { need: NeedDetail }): ReactElement {
  return (
    <>
      <WonNeedCard need={need} />
      <DisputeCard need={need} />
      {need.status === 'paid' && <PaidNeedSections need={need} />}
      <ContactCard need={need} />
      <VisitCard need={need} />
      <NeedTimeline need={need} />
      <NeedDescription need={need} />
      {need.ownQuote && <OwnQuoteCard need={need} quote={need.ownQuote} />}
    </>
  );
}

function ClosedSections({ need }: { need: NeedDetail }): ReactElement {
  return (
    <>
      <ClosedNeedCard need={need} />
      {need.ownQuote && <OwnQuoteCard need={need} quote={need.ownQuote} />}
      <NeedDescription need={need} />
    </>
  );
}

function Sections({ need }: { need: NeedDetail }): ReactElement {
  if (need.status === 'open') return <OpenSections need={need} />;
  // The server names the awarded provider to no other provider.
  return need.awardedProvider ? <WonSections need={need} /> : <ClosedSections need={need} />;
}

export function ProviderNeedDetail({ need, onRefresh }: ProviderNeedDetailProps): ReactElement {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const footer = useProviderNeedFooter(need);
  useWatchedNeeds([need.id]);

  return (
    <Screen
      header={<NeedHeader need={need} onOpenMenu={() => setIsMenuVisible(true)} />}
      footer={footer}
    >
      <ScrollBody onRefresh={onRefresh}>
        <Sections need={need} />
      </ScrollBody>
      <ProviderNeedMenu
        need={need}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
