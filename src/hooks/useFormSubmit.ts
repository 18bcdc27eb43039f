import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/apiError';
import { useErrorMessage } from './useErrorMessage';
import type { ZodForm } from './useZodForm';

interface FormSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** The failure that belongs to no field. */
  errorMessage: string | null;
}

const messageKeyByFieldErrorCode: Record<string, 'tooSmall' | 'tooBig' | 'phoneInvalid'> = {
  too_small: 'tooSmall',
  too_big: 'tooBig',
  invalid_phone: 'phoneInvalid',
};

/**
 * Validates the form, runs onSubmit, and shows the server's refusal beside the field concerned.
 * fieldNames maps a problem code, or a server field with another name, to a form field.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  onSubmit: (values: Output) => unknown,
  fieldNames: Partial<Record<string, FieldPath<NoInfer<Input>>>> = {},
): FormSubmit {
  const { t } = useTranslation('validation');
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Returns whether serverName corresponds to a form field. */
  function setFieldError(serverName: string, message: string): boolean {
    const name = fieldNames[serverName] ?? (serverName as FieldPath<Input>);
    const isFormField = form.getValues(name) !== undefined;
    if (isFormField) {
      form.setError(name, { message }, { shouldFocus: true });
    }
    return isFormField;
  }

  function showError(error: unknown): void {
    const message = getErrorMessage(error);
    if (error instanceof ApiError) {
      if (setFieldError(error.code, message)) {
        return;
      }
      for (const { field, code } of error.fieldErrors) {
        setFieldError(field, t(messageKeyByFieldErrorCode[code] ?? 'invalid'));
      }
    }
    setErrorMessage(message);
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  }

  return {
    submit: () => {
      setErrorMessage(null);
      void form.handleSubmit(submitValues)();
    },
    isSubmitting: form.formState.isSubmitting,
    errorMessage,
  };
}
