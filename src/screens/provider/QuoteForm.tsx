import HandCoins from 'lucide-react-native/icons/hand-coins';
import History from 'lucide-react-native/icons/history';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AmountField } from '../../components/AmountField';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardSheet } from '../../components/DiscardSheet';
import { Divider } from '../../components/Divider';
import { FormBody } from '../../components/FormBody';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { NeedDetail } from '../../hooks/useNeeds';
import { getActiveQuote, useSaveQuote } from '../../hooks/useQuotes';
import { useTextField } from '../../hooks/useTextField';
import { limits } from '../../services/generated/limits';
import { parseAmountCents } from '../../utils/amount';
import { RecentMessagePicker } from './RecentMessagePicker';
import { StandingCard } from './StandingCard';
import { StartDateField } from './StartDateField';
import { clampToToday, useQuoteForm } from './useQuoteForm';
import { WithdrawQuoteButton } from './WithdrawQuoteButton';

interface QuoteFormProps {
  header: ReactElement;
  need: NeedDetail;
  recentMessages: string[];
  onFinish: () => void;
}

const fieldNamesByProblemCode = {
  quote_above_budget: 'amountCents',
  date_in_past: 'startDate',
  date_too_far: 'startDate',
} as const;

function parseValidAmount(text: string, budgetCents: number): number | null {
  const cents = parseAmountCents(text);
  return cents !== null && cents >= limits.quoteAmountCents.min && cents <= budgetCents
    ? cents
    : null;
}

export function QuoteForm({
  header,
  need,
  recentMessages,
  onFinish,
}: QuoteFormProps): ReactElement {
  const { t } = useTranslation('provider');
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  // On a small phone a second footer button would leave no room for the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const activeQuote = getActiveQuote(need);
  const [wasOpenedToEdit] = useState(activeQuote !== undefined);

  const form = useQuoteForm(need.budgetCents, need.ownQuote);
  const amount = useTextField(form.control, 'amountCents');
  const message = useTextField(form.control, 'message');
  const startDate = useController({ control: form.control, name: 'startDate' });
  const draft = useFormDraft(form, `quote.${need.id}`);
  const guard = useDiscardGuard(form.formState.isDirty, draft.clear);

  function finish(confirmation: string): void {
    draft.clear();
    guard.allowLeave();
    showToast(confirmation);
    onFinish();
  }

  const saveQuote = useSaveQuote(need, () =>
    finish(t(wasOpenedToEdit ? 'quoteForm.updated' : 'quoteForm.submitted')),
  );
  // A late confirmation of a failed request must not close a form that was edited since.
  const { isError: hasFailed, reset: resetFailure } = saveQuote;
  useEffect(
    () => (hasFailed ? form.watch(() => resetFailure()).unsubscribe : undefined),
    [form, hasFailed, resetFailure],
  );
  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    (values) => saveQuote.mutateAsync(values),
    fieldNamesByProblemCode,
  );

  const amountCents = parseValidAmount(amount.value, need.budgetCents);
  const commissionText =
    amountCents === null
      ? t('quoteForm.noCommission')
      : t('quoteForm.keepAll', { amount: formatMoney(amountCents) });
  const reusableMessages = recentMessages.filter((text) => text !== message.value);

  return (
    <Screen
      header={header}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={t(activeQuote ? 'quoteForm.update' : 'quoteForm.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
          {activeQuote && !isKeyboardVisible && (
            <WithdrawQuoteButton
              quote={activeQuote}
              onWithdrawn={() => finish(t('withdraw.done'))}
            />
          )}
        </>
      }
    >
      <FormBody>
        {draft.wasRestored && (
          <Band tone="primary" icon={History} text={t('quoteForm.draftRestored')} />
        )}
        {need.standing && (
          <StandingCard
            standing={need.standing}
            budgetCents={need.budgetCents}
            ownAmountCents={amountCents}
          />
        )}
        <Card>
          <AmountField
            label={t('quoteForm.amount')}
            placeholder="0"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('message')}
            {...amount}
          />
          {!amount.error && <Band tone="success" icon={HandCoins} text={commissionText} />}
        </Card>
        <Card>
          <StartDateField
            value={clampToToday(startDate.field.value)}
            onChange={startDate.field.onChange}
            error={startDate.fieldState.error?.message}
          />
          <Divider />
          <TextField
            multiline
            label={t('quoteForm.message')}
            placeholder={t('quoteForm.messagePlaceholder')}
            characterLimit={limits.quoteMessageLength.max}
            {...message}
          />
          {reusableMessages.length > 0 && (
            <RecentMessagePicker messages={reusableMessages} onSelect={message.onChangeText} />
          )}
        </Card>
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
