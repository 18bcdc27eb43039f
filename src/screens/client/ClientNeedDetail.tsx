import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { NeedDetail, ReceivedQuote } from '../../hooks/useNeeds';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import { NeedHeader } from '../need/NeedHeader';
import { AcceptQuoteSheet } from './AcceptQuoteSheet';
import { CancelNeedSheet } from './CancelNeedSheet';
import { ClosedNeedBody } from './ClosedNeedBody';
import { MarkReceivedSheet } from './MarkReceivedSheet';
import { OpenNeedBody } from './OpenNeedBody';
import { RaiseBudgetSheet } from './RaiseBudgetSheet';
import { useClientActions, type ClientSheet } from './useClientActions';

interface ClientNeedDetailProps {
  need: NeedDetail;
  onRefresh: () => Promise<unknown>;
}

export function ClientNeedDetail({ need, onRefresh }: ClientNeedDetailProps): ReactElement {
  const getNeedTitle = useNeedTitle();
  const [sheet, setSheet] = useState<ClientSheet | null>(null);
  const [quoteToAccept, setQuoteToAccept] = useState<ReceivedQuote | null>(null);
  const { primaryAction, secondaryAction, menuActions } = useClientActions(need, setSheet);
  const closeSheet = (): void => setSheet(null);

  const secondaryButton = secondaryAction && (
    <Button
      variant="ghost"
      size="small"
      label={secondaryAction.label}
      onPress={secondaryAction.onPress}
    />
  );
  // Alone in a fixed footer, "Report a problem" would read as the screen's main action.
  const footer = primaryAction && (
    <>
      <Button {...primaryAction} />
      {secondaryButton}
    </>
  );

  return (
    <Screen header={<NeedHeader need={need} onOpenMenu={() => setSheet('menu')} />} footer={footer}>
      {need.status === 'open' ? (
        <OpenNeedBody
          need={need}
          onRefresh={onRefresh}
          onAccept={setQuoteToAccept}
          onRaiseBudget={() => setSheet('raise_budget')}
        />
      ) : (
        <ClosedNeedBody need={need} onRefresh={onRefresh} action={!footer && secondaryButton} />
      )}
      <ActionSheet
        isVisible={sheet === 'menu'}
        title={getNeedTitle(need)}
        actions={menuActions}
        onClose={closeSheet}
      />
      {/* Mounted only while open, so that each opens without the previous error or input. */}
      {sheet === 'cancel' && <CancelNeedSheet needId={need.id} onClose={closeSheet} />}
      {sheet === 'raise_budget' && <RaiseBudgetSheet need={need} onClose={closeSheet} />}
      {sheet === 'mark_received' && <MarkReceivedSheet need={need} onClose={closeSheet} />}
      {quoteToAccept && (
        <AcceptQuoteSheet
          needId={need.id}
          quote={quoteToAccept}
          onClose={() => setQuoteToAccept(null)}
        />
      )}
    </Screen>
  );
}
