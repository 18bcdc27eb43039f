import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { NeedForm, NeedFormValues } from './useNeedForm';

const steps = ['what', 'where', 'budget'] as const;
export type FormStep = (typeof steps)[number];

const fieldsByStep: Record<FormStep, (keyof NeedFormValues)[]> = {
  what: ['category', 'title', 'description'],
  where: ['location', 'street'],
  budget: ['budget', 'deadlineDays'],
};

export interface FormSteps {
  step: FormStep;
  stepNumber: number;
  stepCount: number;
  showStep: (step: FormStep) => void;
  /** Stays on the step, with its errors shown, when one of its fields is invalid. */
  showNextStep: () => Promise<void>;
}

export function useFormSteps(form: NeedForm['form']): FormSteps {
  const navigation = useNavigation();
  const [step, setStep] = useState<FormStep>('what');
  const stepIndex = steps.indexOf(step);

  function showStep(nextStep: FormStep = step): void {
    Keyboard.dismiss();
    setStep(nextStep);
  }

  // The header's arrow, swipe-back and Android's back button all return to the previous step.
  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') showStep(steps[stepIndex - 1]);
    else navigation.dispatch(action);
  });

  async function showNextStep(): Promise<void> {
    const names = fieldsByStep[step];
    // A touched field is validated at each change, so its error clears as the user corrects it.
    for (const name of names) form.setValue(name, form.getValues(name), { shouldTouch: true });
    if (await form.trigger(names, { shouldFocus: true })) showStep(steps[stepIndex + 1]);
  }

  return { step, stepNumber: stepIndex + 1, stepCount: steps.length, showStep, showNextStep };
}
