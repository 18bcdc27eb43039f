import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import type { PhotoField } from './usePhotoField';

interface SubmitFooterProps {
  label: string;
  submit: () => void;
  isSubmitting: boolean;
  errorMessage: string | null;
  photoFields?: PhotoField[];
}

/** Holds the submission back until every photo is uploaded, so that none is silently left out. */
export function SubmitFooter({
  label,
  submit,
  isSubmitting,
  errorMessage,
  photoFields = [],
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation('trust');
  const isUploading = photoFields.some(({ uploads }) => uploads.isUploading);
  const hasFailedUpload = photoFields.some(({ uploads }) => uploads.hasFailed);
  return (
    <>
      <FormError message={hasFailedUpload ? t('photos.failed') : errorMessage} />
      <Button
        label={isUploading ? t('photos.uploading') : label}
        isLoading={isSubmitting || isUploading}
        isDisabled={hasFailedUpload}
        onPress={submit}
      />
    </>
  );
}
