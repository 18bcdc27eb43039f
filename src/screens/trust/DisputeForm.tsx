import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Euro from 'lucide-react-native/icons/euro';
import Info from 'lucide-react-native/icons/info';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Band } from '../../components/Band';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormBody } from '../../components/FormBody';
import { IconText } from '../../components/IconText';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOpenDispute } from '../../hooks/useDisputes';
import { useFieldRules } from '../../hooks/useFieldRules';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTextField } from '../../hooks/useTextField';
import { useZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { EvidenceFields } from './EvidenceFields';
import { SubmitFooter } from './SubmitFooter';
import { usePhotoField } from './usePhotoField';

interface DisputeFormProps {
  header: ReactElement;
  needId: string;
  onOpened: (disputeId: string) => void;
}

const reasons = ['not_done', 'quality', 'price', 'other'] as const;
const reasonIcons = { not_done: CircleX, quality: ThumbsDown, price: Euro, other: CircleEllipsis };

export function DisputeForm({ header, needId, onOpened }: DisputeFormProps): ReactElement {
  const { t } = useTranslation('trust');
  const rules = useFieldRules();
  const form = useZodForm(
    z.object({
      reason: rules.choice(reasons, t('disputeForm.reasonRequired')),
      description: rules.text(limits.disputeTextLength),
      photos: z.array(z.string()),
    }),
    { reason: null, description: '', photos: [] },
  );
  const reason = useController({ control: form.control, name: 'reason' });
  const description = useTextField(form.control, 'description');
  const formId = `dispute.${needId}`;
  const photoField = usePhotoField(form.control, 'photos', {
    formId,
    limit: limits.disputePhotoCount.max,
  });
  const draft = useFormDraft(form, formId);
  const guard = useDiscardGuard(form.formState.isDirty, draft.clear);
  const openDispute = useOpenDispute(needId, (dispute) => {
    draft.clear();
    guard.allowLeave();
    onOpened(dispute.id);
  });
  const submission = useFormSubmit(form, (values) => openDispute.mutateAsync(values), {
    photo_not_found: 'photos',
  });

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter {...submission} label={t('disputeForm.submit')} photoFields={[photoField]} />
      }
    >
      <FormBody>
        <Band tone="warning" icon={CirclePause} text={t('disputeForm.notice')} />
        <RadioGroup
          label={t('disputeForm.reason')}
          title={t('disputeForm.reason')}
          options={reasons.map((value) => ({
            value,
            label: t(`dispute.reasons.${value}`),
            icon: reasonIcons[value],
          }))}
          value={reason.field.value}
          error={reason.fieldState.error?.message}
          onChange={reason.field.onChange}
        />
        <EvidenceFields
          {...description}
          label={t('disputeForm.description')}
          placeholder={t('disputeForm.placeholder')}
          photoField={photoField}
        />
        <IconText icon={Info} text={t('disputeForm.once')} className="px-1" />
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
