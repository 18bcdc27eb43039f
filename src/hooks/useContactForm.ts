import { z } from 'zod';

import { limits } from '../services/generated/limits';
import { useCurrentUser, useUpdateUser } from './useCurrentUser';
import { useFieldRules } from './useFieldRules';
import { useFormSubmit } from './useFormSubmit';
import { useTextField, type TextFieldBinding } from './useTextField';
import { useZodForm } from './useZodForm';

export interface ContactForm extends ReturnType<typeof useFormSubmit> {
  nameField: TextFieldBinding;
  phoneField: TextFieldBinding;
  focusPhone: () => void;
  isDirty: boolean;
}

/** The name and phone form that Onboarding and Edit Account share. */
export function useContactForm(onSaved?: () => void): ContactForm {
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const rules = useFieldRules();
  const form = useZodForm(
    z.object({ displayName: rules.text(limits.displayNameLength), phone: rules.phone() }),
    { displayName: user.displayName ?? '', phone: user.phone ?? '' },
  );
  const submission = useFormSubmit(form, async (values) => {
    await updateUser.mutateAsync(values);
    onSaved?.();
  });

  return {
    ...submission,
    nameField: useTextField(form.control, 'displayName'),
    phoneField: useTextField(form.control, 'phone'),
    focusPhone: () => form.setFocus('phone'),
    isDirty: form.formState.isDirty,
  };
}
