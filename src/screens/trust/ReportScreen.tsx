import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormBody } from '../../components/FormBody';
import { IconText } from '../../components/IconText';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFieldRules } from '../../hooks/useFieldRules';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSubmitReport } from '../../hooks/useReports';
import { useTextField } from '../../hooks/useTextField';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { limits } from '../../services/generated/limits';
import { ReportConfirmation } from './ReportConfirmation';
import { SubmitFooter } from './SubmitFooter';

const reasons = ['spam', 'offensive', 'fraud', 'other'] as const;

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { targetType, targetId, userId } = route.params;
  const { t } = useTranslation(['trust', 'common']);
  const rules = useFieldRules();
  const submitReport = useSubmitReport();
  const form = useZodForm(
    z
      .object({
        reason: rules.choice(reasons, t('report.reasonRequired')),
        description: rules.text(limits.reportTextLength),
      })
      .refine((values) => values.reason !== 'other' || values.description !== '', {
        path: ['description'],
        error: t('report.descriptionRequired'),
      }),
    { reason: null, description: '' },
  );
  const reason = useController({
    control: form.control,
    name: 'reason',
    rules: { deps: 'description' },
  });
  const description = useTextField(form.control, 'description');
  const guard = useDiscardGuard(description.value !== '' && !submitReport.isSuccess);
  const submission = useFormSubmit(form, (values) =>
    submitReport.mutateAsync({ targetType, targetId, ...values }),
  );
  const header = <StackHeader title={t(`report.title.${targetType}`)} />;

  if (submitReport.isSuccess) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:action.done')} onPress={navigation.goBack} />}
      >
        <ReportConfirmation authorId={userId} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<SubmitFooter {...submission} label={t('report.submit')} />}>
      <FormBody>
        <RadioGroup
          label={t('report.reason')}
          title={t('report.reason')}
          options={reasons.map((value) => ({
            value,
            label: t(`report.reasons.${value}.label`),
            description: t(`report.reasons.${value}.description`),
          }))}
          value={reason.field.value}
          error={reason.fieldState.error?.message}
          onChange={reason.field.onChange}
        />
        <Card>
          <TextField
            multiline
            label={t(
              reason.field.value === 'other' ? 'report.description' : 'report.optionalDescription',
            )}
            characterLimit={limits.reportTextLength.max}
            {...description}
          />
        </Card>
        <IconText icon={Lock} text={t('report.privacy')} className="px-1" />
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
