import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { PhotoPicker } from '../../components/PhotoPicker';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { limits } from '../../services/generated/limits';
import type { PhotoField } from './usePhotoField';

interface EvidenceFieldsProps extends TextFieldProps {
  photoField: PhotoField;
}

/** The text and photos that a party adds to a dispute. */
export function EvidenceFields({ photoField, ...textProps }: EvidenceFieldsProps): ReactElement {
  const { t } = useTranslation('trust');
  return (
    <Card className="gap-4">
      <TextField
        multiline
        hint={t('evidence.hint')}
        characterLimit={limits.disputeTextLength.max}
        {...textProps}
      />
      <PhotoPicker {...photoField} label={t('evidence.photos')} />
    </Card>
  );
}
