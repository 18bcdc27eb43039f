import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DiscardSheet } from '../../components/DiscardSheet';
import { FormBody } from '../../components/FormBody';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDispute, useReplyToDispute } from '../../hooks/useDisputes';
import { useFieldRules } from '../../hooks/useFieldRules';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import { useTextField } from '../../hooks/useTextField';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { limits } from '../../services/generated/limits';
import { findOtherPartyStatement } from './disputeStatements';
import { EvidenceFields } from './EvidenceFields';
import { StatementCard } from './StatementCard';
import { SubmitFooter } from './SubmitFooter';
import { usePhotoField } from './usePhotoField';

export function DisputeReplyScreen({
  route,
  navigation,
}: ScreenProps<'DisputeReply'>): ReactElement {
  const { disputeId } = route.params;
  const { t } = useTranslation('trust');
  const showToast = useToast();
  const rules = useFieldRules();
  const getNeedTitle = useNeedTitle();
  // The form works without the dispute, which only adds context.
  const { data: dispute } = useDispute(disputeId);
  const otherPartyStatement = dispute && findOtherPartyStatement(dispute);
  const replyToDispute = useReplyToDispute(disputeId);
  const form = useZodForm(
    z.object({ text: rules.text(limits.disputeTextLength), photos: z.array(z.string()) }),
    { text: '', photos: [] },
  );
  const text = useTextField(form.control, 'text');
  const formId = `disputeReply.${disputeId}`;
  const photoField = usePhotoField(form.control, 'photos', {
    formId,
    limit: limits.disputePhotoCount.max,
  });
  const draft = useFormDraft(form, formId);
  const guard = useDiscardGuard(form.formState.isDirty, draft.clear);
  const submission = useFormSubmit(
    form,
    async (values) => {
      await replyToDispute.mutateAsync(values);
      draft.clear();
      guard.allowLeave();
      showToast(t('reply.sent'));
      navigation.popTo('Dispute', { disputeId });
    },
    { photo_not_found: 'photos' },
  );

  return (
    <Screen
      header={
        <StackHeader title={t('reply.title')} subtitle={dispute && getNeedTitle(dispute.need)} />
      }
      footer={<SubmitFooter {...submission} label={t('reply.submit')} photoFields={[photoField]} />}
    >
      <FormBody>
        <EvidenceFields
          {...text}
          label={t('reply.text')}
          placeholder={t('reply.placeholder')}
          photoField={photoField}
        />
        {otherPartyStatement && (
          <>
            <SectionHeader title={t('reply.otherParty')} />
            <StatementCard statement={otherPartyStatement} dispute={dispute} />
          </>
        )}
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
