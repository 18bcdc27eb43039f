import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Info } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CASES_KEY } from '../api/query-client';
import type { Case, Decision, DecisionAction, Schemas } from '../api/types';
import { useFormat } from '../hooks/use-format';
import { useToast } from '../hooks/use-toast';
import { Card } from './Card';
import { actionBehaviors, type DialogAction, isDialogAction } from './decision-actions';
import { DecisionDialog } from './DecisionDialog';
import { ErrorMessage } from './ErrorMessage';

interface DecisionCardProps<Action extends DecisionAction> {
  caseData: Pick<Case, 'decisions' | 'isOwnCase'> & { allowedActions: Action[] };
  caseTitle: string;
  /** What to check before deciding. */
  guidance: string | undefined;
  recipientLocale: Schemas['Locale'] | undefined;
  sendDecision(decision: Decision<Action>): Promise<void>;
  openNextCase(): Promise<void>;
}

export function DecisionCard<Action extends DecisionAction>({
  caseData: { allowedActions, decisions, isOwnCase },
  caseTitle,
  guidance,
  recipientLocale,
  sendDecision,
  openNextCase,
}: DecisionCardProps<Action>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const [dialogAction, setDialogAction] = useState<Action & DialogAction>();
  // Held here, so that closing the dialog to check the evidence loses no text.
  const [reason, setReason] = useState('');

  const decision = useMutation({
    mutationFn: (action: Action) => sendDecision({ action, reason }),
    async onSuccess(_result, action) {
      if (actionBehaviors[action].opensNextCase) await openNextCase();
      setDialogAction(undefined);
      // The toast outlives the case, so it names the case that it is about.
      showToast(`${t(`actions.${action as DecisionAction}.done`)} · ${caseTitle}`);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [CASES_KEY] }),
  });

  function startAction(action: Action): void {
    if (decision.isPending) return;
    decision.reset();
    if (isDialogAction(action)) setDialogAction(action);
    else decision.mutate(action);
  }

  function renderButton(action: Action): ReactNode {
    const { icon: Icon, variant } = actionBehaviors[action];
    return (
      <button
        key={action}
        className={`button ${variant}`}
        aria-disabled={decision.isPending}
        onClick={() => startAction(action)}
      >
        <Icon />
        {t(`actions.${action as DecisionAction}.label`)}
      </button>
    );
  }

  return (
    <Card title={t('case.decision')}>
      {decisions.map(({ id, action, agentName, createdAt }) => (
        <p key={id} className="history-entry">
          <strong>{t(`actions.${action}.done`)}</strong>
          <small>
            {agentName ?? t('person.agent')} · {formatDateTime(createdAt)}
          </small>
        </p>
      ))}
      {isOwnCase && (
        <p className="notice tone-warning">
          <Info />
          {t('errors.agent_is_party')}
        </p>
      )}
      {!isOwnCase && allowedActions.length + decisions.length === 0 && (
        <p className="secondary-text">{t('case.nothingToDecide')}</p>
      )}
      {guidance && allowedActions.length > 0 && <small>{guidance}</small>}
      {allowedActions.length > 0 && (
        <div className="actions">{allowedActions.map(renderButton)}</div>
      )}
      {/* The dialog closes when another agent decides first, and the card shows that decision. */}
      {dialogAction && allowedActions.includes(dialogAction) ? (
        <DecisionDialog
          action={dialogAction}
          caseTitle={caseTitle}
          recipientLocale={recipientLocale}
          reason={reason}
          isSubmitting={decision.isPending}
          error={decision.error}
          onReasonChange={setReason}
          onSubmit={() => decision.mutate(dialogAction)}
          onClose={() => setDialogAction(undefined)}
        />
      ) : (
        <ErrorMessage error={decision.error} />
      )}
    </Card>
  );
}
