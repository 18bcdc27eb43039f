import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { EmptyState } from '../../components/EmptyState';
import { FormBody } from '../../components/FormBody';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useEditNeed, type NeedDetail } from '../../hooks/useNeeds';
import type { ScreenProps } from '../../navigation/types';
import { limits } from '../../services/generated/limits';
import { NeedLoader } from '../need/NeedLoader';
import { ViewNeedButton } from '../need/ViewNeedButton';
import { NeedBudgetFields } from './NeedBudgetFields';
import { NeedLocationFields } from './NeedLocationFields';
import { NeedWorkFields } from './NeedWorkFields';
import { createValuesFromNeed, needFieldNames, useNeedForm } from './useNeedForm';

interface EditNeedFormProps {
  need: NeedDetail;
  onSaved: () => void;
}

function getRemainingDays(need: NeedDetail): number {
  return Math.max(limits.deadlineDays.min, differenceInCalendarDays(need.deadline, new Date()));
}

function EditNeedForm({ need, onSaved }: EditNeedFormProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { formatAmountInput } = useFormatters();
  const showToast = useToast();
  const editNeed = useEditNeed(need.id);
  const needForm = useNeedForm(`editNeed.${need.id}`, {
    ...createValuesFromNeed(need, formatAmountInput),
    deadlineDays: getRemainingDays(need),
  });
  const { form, uploadMessage } = needForm;
  const { errors, isDirty, submitCount } = form.formState;
  const guard = useDiscardGuard(isDirty);

  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (input) => {
      if (uploadMessage !== null) return;
      await editNeed.mutateAsync(input);
      guard.allowLeave();
      showToast(t('form.saved'));
      onSaved();
    },
    needFieldNames,
  );

  // Neither the location nor the photos take focus, so their own errors may be out of view.
  const offscreenError = submitCount > 0 ? (errors.location?.message ?? uploadMessage) : null;

  return (
    <Screen
      header={<StackHeader title={t('form.editTitle')} />}
      footer={
        <>
          <FormError message={errorMessage ?? offscreenError} />
          <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormBody>
        <NeedWorkFields needForm={needForm} />
        <NeedLocationFields needForm={needForm} />
        <NeedBudgetFields needForm={needForm} />
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

function EditNeedContent({ need, onSaved }: EditNeedFormProps): ReactElement {
  const { t } = useTranslation('needs');
  // Decided once, so that a quote that arrives meanwhile does not remove what the user is typing.
  const [wasEditable] = useState(need.allowedActions.includes('edit'));
  if (wasEditable) return <EditNeedForm need={need} onSaved={onSaved} />;
  return (
    <Screen
      header={<StackHeader title={t('form.editTitle')} />}
      footer={<ViewNeedButton needId={need.id} />}
    >
      <ScrollBody>
        <EmptyState icon={Lock} title={t('form.locked.title')} message={t('form.locked.message')} />
      </ScrollBody>
    </Screen>
  );
}

export function EditNeedScreen({ route, navigation }: ScreenProps<'EditNeed'>): ReactElement {
  const { t } = useTranslation('needs');
  const { needId } = route.params;
  return (
    <NeedLoader needId={needId} title={t('form.editTitle')}>
      {(need) => (
        <EditNeedContent need={need} onSaved={() => navigation.popTo('NeedDetail', { needId })} />
      )}
    </NeedLoader>
  );
}
