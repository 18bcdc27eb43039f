import { type KeyboardEvent, type ReactNode, type SyntheticEvent, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecisionAction } from '../api/types';
import { limits } from '../generated/limits';
import { actionBehaviors } from './decision-actions';
import { Dialog } from './Dialog';
import { ErrorMessage } from './ErrorMessage';
import { Tile } from './Tile';

interface DecisionDialogProps {
  action: DecisionAction;
  reason: string;
  isSubmitting: boolean;
  error: Error | null;
  onReasonChange(reason: string): void;
  onSubmit(): void;
  onClose(): void;
}

const { min: minLength, max: maxLength } = limits.decisionTextLength;

function submitOnModifiedEnter(event: KeyboardEvent<HTMLTextAreaElement>): void {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey))
    event.currentTarget.form?.requestSubmit();
}

export function DecisionDialog({
  action,
  reason,
  isSubmitting,
  error,
  onReasonChange,
  onSubmit,
  onClose,
}: DecisionDialogProps): ReactNode {
  const { t } = useTranslation();
  const hintId = useId();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { icon, variant, input } = actionBehaviors[action];
  const hasTextField = input === 'reason' || input === 'note';
  const isTooShort = hasTextField && [...reason.trim()].length < minLength;
  const showsLengthError = hasSubmitted && isTooShort;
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
          <h2>{t(`actions.${action}.question`)}</h2>
        </div>
        <p className="secondary-text">{t(`actions.${action}.consequence`)}</p>
        {hasTextField && (
          <div>
            <label className="field">
              {t(`case.${input}`)}
              <textarea
                rows={4}
                value={reason}
                maxLength={maxLength}
                aria-invalid={showsLengthError}
                aria-describedby={hintId}
                onChange={(event) => onReasonChange(event.target.value)}
                onKeyDown={submitOnModifiedEnter}
              />
            </label>
            <small
              id={hintId}
              className={showsLengthError ? 'field-error' : undefined}
              aria-live="polite"
            >
              {showsLengthError ? t('case.tooShort', { minLength }) : t('case.submitHint')}
            </small>
          </div>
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
