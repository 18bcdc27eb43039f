import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormBody } from '../../components/FormBody';
import { FormError } from '../../components/FormError';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StepProgress } from '../../components/StepProgress';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePostNeed } from '../../hooks/useNeeds';
import { hasErrorCode } from '../../services/apiError';
import { DraftNotice } from './DraftNotice';
import { NeedBudgetFields } from './NeedBudgetFields';
import { NeedFormSummary } from './NeedFormSummary';
import { NeedLocationFields } from './NeedLocationFields';
import { NeedWorkFields } from './NeedWorkFields';
import { useFormSteps } from './useFormSteps';
import { needFieldNames, useNeedForm, type NeedFormValues } from './useNeedForm';

interface PostNeedFormProps {
  formId: string;
  initialValues: NeedFormValues;
  /** False for a repost, which always starts from the earlier need. */
  hasDraft: boolean;
  onPosted: (needId: string) => void;
}

export function PostNeedForm({
  formId,
  initialValues,
  hasDraft,
  onPosted,
}: PostNeedFormProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const showToast = useToast();
  const postNeed = usePostNeed();
  const needForm = useNeedForm(formId, initialValues);
  const { form, uploads, locationPicker, uploadMessage } = needForm;
  const { step, stepNumber, stepCount, showStep, showNextStep } = useFormSteps(form);
  const draft = useFormDraft(form, hasDraft ? formId : null);
  const { errors, isDirty, submitCount } = form.formState;
  const guard = useDiscardGuard(isDirty && step === 'what', hasDraft ? draft.clear : undefined);
  const [isDraftDismissed, setIsDraftDismissed] = useState(false);
  const stepTitle = `${t('common:step', { step: stepNumber, stepCount })} · ${t(`form.step.${step}`)}`;
  // The Continue button keeps the screen reader's focus while the step changes above it.
  useAnnouncement(stepTitle);

  function showRefusedStep(error: Error): void {
    if (hasErrorCode(error, 'photo_not_found')) showStep('what');
    if (hasErrorCode(error, 'outside_greece')) showStep('where');
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (input) => {
      if (uploads.hasFailed) showStep('what');
      if (uploadMessage !== null) return;
      const need = await postNeed.mutateAsync(input, { onError: showRefusedStep });
      draft.clear();
      guard.allowLeave();
      showToast(t('form.posted'));
      onPosted(need.id);
    },
    needFieldNames,
  );

  function continueForm(): void {
    const hasUnresolvedAddress = !locationPicker.value && locationPicker.query.trim() !== '';
    if (step === 'where' && hasUnresolvedAddress) locationPicker.resolveQuery();
    else if (step !== 'what' || !uploads.hasFailed) void showNextStep();
  }

  /** An error in a part of the first step that takes no focus, and so may be scrolled out of view. */
  function getStepError(): string | null {
    if (step !== 'what') return null;
    if (uploads.hasFailed) return t('form.photosFailed');
    const isOnlyCategoryInvalid = errors.category && !errors.title && !errors.description;
    return isOnlyCategoryInvalid ? t('form.categoryMissing') : null;
  }

  function discardDraft(): void {
    form.reset();
    draft.clear();
    setIsDraftDismissed(true);
  }

  const header = (
    <StackHeader title={t('form.newTitle')} subtitle={stepTitle}>
      <StepProgress step={stepNumber} stepCount={stepCount} />
    </StackHeader>
  );
  const footer =
    step === 'budget' ? (
      <>
        <FormError message={errorMessage ?? (submitCount > 0 ? uploadMessage : null)} />
        <Button label={t('form.publish')} isLoading={isSubmitting} onPress={submit} />
      </>
    ) : (
      <>
        <FormError message={getStepError()} />
        <Button
          label={t('common:action.continue')}
          isLoading={locationPicker.isResolving}
          onPress={continueForm}
        />
      </>
    );

  return (
    <Screen header={header} footer={footer}>
      {/* The key starts each step scrolled to the top. */}
      <FormBody key={step}>
        {step === 'what' && draft.wasRestored && isDirty && !isDraftDismissed && (
          <DraftNotice onDiscard={discardDraft} />
        )}
        {step === 'what' && <NeedWorkFields needForm={needForm} />}
        {step === 'where' && <NeedLocationFields needForm={needForm} />}
        {step === 'budget' && (
          <>
            <NeedFormSummary values={form.getValues()} onEdit={() => showStep('what')} />
            <NeedBudgetFields needForm={needForm} />
          </>
        )}
        {step !== 'what' && <IconText icon={Lock} text={t('form.privacy')} className="px-1" />}
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
