import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { DiscardSheet } from '../../components/DiscardSheet';
import { IconText } from '../../components/IconText';
import { PhotoPicker } from '../../components/PhotoPicker';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSubmitVerification, type Verification } from '../../hooks/useVerification';
import { useZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { SubmitFooter } from './SubmitFooter';
import { SummaryRow } from './SummaryRow';
import { SupportNote } from './SupportNote';
import { usePhotoField } from './usePhotoField';

interface VerificationFormProps {
  header: ReactElement;
  verification: Verification;
}

function VerificationIntro({ status, submission }: Verification): ReactElement {
  const { t } = useTranslation('trust');
  const rejectionKind = submission?.isRevoked ? 'revoked' : 'rejected';
  const isRejected = status === 'rejected';
  const kind = isRejected ? rejectionKind : 'intro';
  const tone = isRejected ? 'danger' : 'primary';
  return (
    <Card stripTone={tone}>
      <SummaryRow
        icon={isRejected ? ShieldAlert : BadgeCheck}
        tone={tone}
        title={t(`verification.${kind}.title`)}
        message={t(`verification.${kind}.message`)}
      />
      {submission?.reason ? (
        <SupportNote tone="danger" title={t('verification.reason')} text={submission.reason} />
      ) : null}
    </Card>
  );
}

export function VerificationForm({ header, verification }: VerificationFormProps): ReactElement {
  const { t } = useTranslation('trust');
  const submitVerification = useSubmitVerification();
  const form = useZodForm(
    z.object({
      idPhotos: z
        .array(z.string())
        .length(1, t('verification.idPhotoRequired'))
        .pipe(z.tuple([z.string()])),
      certificatePhotos: z.array(z.string()),
    }),
    // A rejection usually concerns the ID, so the certificates need not be photographed again.
    { idPhotos: [], certificatePhotos: verification.submission?.certificatePhotos ?? [] },
  );
  const idField = usePhotoField(form.control, 'idPhotos', 1);
  const certificatesField = usePhotoField(
    form.control,
    'certificatePhotos',
    limits.certificateCount.max,
  );
  const guard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, ({ idPhotos: [idPhoto], certificatePhotos }) =>
    submitVerification.mutateAsync({ idPhoto, certificatePhotos }),
  );

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          {...submission}
          label={t('verification.submit')}
          // On a small phone the field's own error can be below the visible area.
          errorMessage={idField.error ? t('verification.idPhotoMissing') : submission.errorMessage}
          photoFields={[idField, certificatesField]}
        />
      }
    >
      <ScrollBody>
        <VerificationIntro {...verification} />
        <Card>
          <PhotoPicker
            {...idField}
            label={t('verification.idPhoto')}
            hint={t('verification.idPhotoHint')}
          />
        </Card>
        <Card>
          <PhotoPicker
            {...certificatesField}
            label={t('verification.certificates')}
            hint={t('verification.certificatesHint')}
          />
        </Card>
        <IconText icon={Lock} text={t('verification.privacy')} className="px-1" />
      </ScrollBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
