import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField } from '../../components/AmountField';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { useToast } from '../../contexts/ToastContext';
import { useFieldRules } from '../../hooks/useFieldRules';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRaiseBudget, type NeedDetail } from '../../hooks/useNeeds';
import { useTextField } from '../../hooks/useTextField';
import { useZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { PriceGuideNotes } from './PriceGuideNotes';

interface RaiseBudgetSheetProps {
  need: NeedDetail;
  onClose: () => void;
}

export function RaiseBudgetSheet({ need, onClose }: RaiseBudgetSheetProps): ReactElement {
  const { t } = useTranslation('needs');
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const rules = useFieldRules();
  const raiseBudget = useRaiseBudget(need.id);
  const amount = formatMoney(need.budgetCents);
  const budgetRule = rules
    .amount(limits.budgetCents)
    .refine((cents) => cents > need.budgetCents, t('raise.tooLow', { amount }));
  const form = useZodForm(z.object({ budget: budgetRule }), { budget: '' });
  const budgetField = useTextField(form.control, 'budget');

  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ budget }) => {
      await raiseBudget.mutateAsync(budget);
      showToast(t('raise.success', { amount: formatMoney(budget) }));
      onClose();
    },
    { budgetCents: 'budget', budget_not_raised: 'budget' },
  );

  return (
    <BottomSheet
      isVisible
      title={t('action.raiseBudget')}
      onClose={onClose}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button label={t('raise.confirm')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <AmountField
        {...budgetField}
        label={t('raise.label')}
        hint={t('raise.hint', { amount })}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <PriceGuideNotes area={need} />
    </BottomSheet>
  );
}
