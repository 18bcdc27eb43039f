import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { limits } from '../generated/limits';
import { actionBehaviors, type DialogAction } from './decision-actions';
import { Dialog } from './Dialog';
import { ErrorMessage } from './ErrorMessage';
import { ReasonField } from './ReasonField';
import { Tile } from './Tile';

interface DecisionDialogProps {
  action: DialogAction;
  caseTitle: string;
  recipientLocale: Schemas['Locale'] | undefined;
  reason: string;
  isSubmitting: boolean;
  error: Error | null;
  onReasonChange(reason: string): void;
  onSubmit(): void;
  onClose(): void;
}

const minLength = limits.decisionTextLength.min;

export function DecisionDialog({
  action,
  caseTitle,
  recipientLocale,
  reason,
  isSubmitting,
  error,
  onReasonChange,
  onSubmit,
  onClose,
}: DecisionDialogProps): ReactNode {
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { icon, variant, input, templateNames = [] } = actionBehaviors[action];
  const hasTextField = input === 'reason' || input === 'note';
  const isTooShort = hasTextField && [...reason.trim()].length < minLength;
  const isDestructive = variant === 'danger';

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    setHasSubmitted(true);
    if (!isTooShort && !isSubmitting) onSubmit();
  }

  return (
    <Dialog className="decision-dialog" label={t(`actions.${action}.question`)} onClose={onClose}>
      <form className="stack" onSubmit={handleSubmit}>
        <div className="identity">
          <Tile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
          <div>
            <h2>{t(`actions.${action}.question`)}</h2>
            <small>{caseTitle}</small>
          </div>
        </div>
        <p className="secondary-text">{t(`actions.${action}.consequence`)}</p>
        {hasTextField && (
          <ReasonField
            label={t(`case.${input}`)}
            value={reason}
            error={hasSubmitted && isTooShort ? t('case.tooShort', { minLength }) : undefined}
            templateNames={templateNames}
            recipientLocale={recipientLocale}
            onChange={onReasonChange}
          />
        )}
        <ErrorMessage error={error} />
        <div className="dialog-actions">
          <button
            className={`button ${isDestructive ? 'danger-filled' : 'primary'}`}
            aria-disabled={isSubmitting}
          >
            {isSubmitting ? t('case.saving') : t(`actions.${action}.label`)}
          </button>
          <button type="button" className="button plain" onClick={onClose}>
            {t('case.cancel')}
          </button>
        </div>
      </form>
    </Dialog>
  );
}
