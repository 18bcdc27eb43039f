import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/AmountField';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTextField } from '../../hooks/useTextField';
import { limits } from '../../services/generated/limits';
import { PriceGuideNotes } from './PriceGuideNotes';
import type { NeedForm } from './useNeedForm';

export function NeedBudgetFields({ needForm: { form } }: { needForm: NeedForm }): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const { formatLongDate } = useFormatters();
  const budget = useTextField(form.control, 'budget');
  const { field: deadlineDays } = useController({ control: form.control, name: 'deadlineDays' });
  const [category, location] = useWatch({ control: form.control, name: ['category', 'location'] });
  const deadline = addDays(new Date(), deadlineDays.value);

  return (
    <>
      <Card>
        <AmountField
          {...budget}
          label={t('form.budget')}
          hint={t('form.budgetHint')}
          returnKeyType="done"
        />
        {category && location && <PriceGuideNotes area={{ ...location, category }} />}
      </Card>
      <Card>
        <Text role="heading" variant="subheading">
          {t('form.deadline')}
        </Text>
        <Stepper
          {...limits.deadlineDays}
          label={t('form.deadline')}
          value={deadlineDays.value}
          valueLabel={t('common:dayCount', { count: deadlineDays.value })}
          caption={t('form.until', { date: formatLongDate(deadline) })}
          onChange={deadlineDays.onChange}
        />
      </Card>
    </>
  );
}
