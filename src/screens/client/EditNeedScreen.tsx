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
import { NeedBudgetFields } from './NeedBudgetFields';
import { NeedLocationFields } from './NeedLocationFields';
import { NeedWorkFields } from './NeedWorkFields';
import { createValuesFromNeed, needFieldNames, useNeedForm } from './useNeedForm';

interface EditNeedFormProps {
  need: NeedDetail;
  onClose: () => void;
}

function getRemainingDays(need: NeedDetail): number {
  return Math.max(limits.deadlineDays.min, differenceInCalendarDays(need.deadline, new Date()));
}

function EditNeedForm({ need, onClose }: EditNeedFormProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { formatAmountInput } = useFormatters();
  const showToast = useToast();
  const editNeed = useEditNeed(need.id);
  const needForm = useNeedForm({
    ...createValuesFromNeed(need, formatAmountInput),
    deadlineDays: getRemainingDays(need),
  });
  const { form, uploadMessage } = needForm;
  const { isDirty, submitCount } = form.formState;
  const guard = useDiscardGuard(isDirty);

  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (input) => {
      if (uploadMessage !== null) return;
      await editNeed.mutateAsync(input);
      guard.allowLeave();
      showToast(t('form.saved'));
      onClose();
    },
    needFieldNames,
  );

  return (
    <Screen
      header={<StackHeader title={t('form.editTitle')} />}
      footer={
        <>
          <FormError message={errorMessage ?? (submitCount > 0 ? uploadMessage : null)} />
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

function EditNeedContent({ need, onClose }: EditNeedFormProps): ReactElement {
  const { t } = useTranslation('needs');
  // Decided once, so that a quote that arrives meanwhile does not remove what the user is typing.
  const [wasEditable] = useState(need.allowedActions.includes('edit'));
  if (wasEditable) return <EditNeedForm need={need} onClose={onClose} />;
  return (
    <Screen header={<StackHeader title={t('form.editTitle')} />}>
      <ScrollBody>
        <EmptyState
          icon={Lock}
          title={t('form.locked.title')}
          message={t('form.locked.message')}
          action={{ label: t('form.locked.action'), onPress: onClose }}
        />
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
        <EditNeedContent need={need} onClose={() => navigation.popTo('NeedDetail', { needId })} />
      )}
    </NeedLoader>
  );
}
