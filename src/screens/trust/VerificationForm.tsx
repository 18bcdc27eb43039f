import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { DiscardSheet } from '../../components/DiscardSheet';
import { IconText } from '../../components/IconText';
import { PhotoPicker } from '../../components/PhotoPicker';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSubmitVerification, type Verification } from '../../hooks/useVerification';
import { useZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { SubmitFooter } from './SubmitFooter';
import { usePhotoField } from './usePhotoField';
import { VerificationIntro } from './VerificationIntro';
import { VerificationName } from './VerificationName';

interface VerificationFormProps {
  header: ReactElement;
  verification: Verification;
}

const formId = 'verification';

export function VerificationForm({ header, verification }: VerificationFormProps): ReactElement {
  const { t } = useTranslation('trust');
  const showToast = useToast();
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
  const idField = usePhotoField(form.control, 'idPhotos', { formId, limit: 1 });
  const certificatesField = usePhotoField(form.control, 'certificatePhotos', {
    formId,
    limit: limits.certificateCount.max,
  });
  // Android can end the app while its camera is open, which would lose the earlier photos.
  const draft = useFormDraft(form, formId);
  const guard = useDiscardGuard(form.formState.isDirty, draft.clear);
  const submission = useFormSubmit(form, async ({ idPhotos: [idPhoto], certificatePhotos }) => {
    await submitVerification.mutateAsync({ idPhoto, certificatePhotos });
    draft.clear();
    showToast(t('verification.sent'));
  });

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
        <VerificationName />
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
