import { type KeyboardEvent, type ReactNode, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { limits } from '../generated/limits';
import type { TemplateName } from './decision-actions';

interface ReasonFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  templateNames: readonly TemplateName[];
  /** A template is inserted in this language, whatever the agent's. */
  recipientLocale: Schemas['Locale'] | undefined;
  onChange(value: string): void;
}

function submitOnModifiedEnter(event: KeyboardEvent<HTMLTextAreaElement>): void {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey))
    event.currentTarget.form?.requestSubmit();
}

export function ReasonField({
  label,
  value,
  error,
  templateNames,
  recipientLocale,
  onChange,
}: ReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const hintId = useId();
  const textAreaRef = useRef<HTMLTextAreaElement>(null);

  function appendTemplate(name: TemplateName): void {
    const text = t(`templates.${name}.text`, { lng: recipientLocale });
    if (!value.includes(text)) onChange(`${value.trim()} ${text}`.trim());
    textAreaRef.current?.focus();
  }

  return (
    <div>
      <label className="field">
        {label}
        <textarea
          ref={textAreaRef}
          rows={4}
          value={value}
          maxLength={limits.decisionTextLength.max}
          aria-invalid={error !== undefined}
          aria-describedby={hintId}
          onChange={(event) => onChange(event.target.value)}
          onKeyDown={submitOnModifiedEnter}
        />
      </label>
      <small id={hintId} className={error && 'field-error'} aria-live="polite">
        {error ?? t('case.submitHint')}
      </small>
      {templateNames.length > 0 && (
        <fieldset className="templates">
          <legend>{t('case.templates')}</legend>
          {templateNames.map((name) => (
            <button key={name} type="button" className="chip" onClick={() => appendTemplate(name)}>
              {t(`templates.${name}.label`)}
            </button>
          ))}
        </fieldset>
      )}
    </div>
  );
}
