import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { usePhotoUploads, type PhotoUploads } from '../../hooks/usePhotoUploads';

interface PhotoFieldOptions {
  /** Unique to the form and to what it edits. */
  formId: string;
  limit: number;
}

export interface PhotoField {
  uploads: PhotoUploads;
  error: string | undefined;
}

/** Binds a form's list of photo ids to its uploads. Spread the result into PhotoPicker. */
export function usePhotoField<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
  name: FieldPathByValue<Input, string[]>,
  { formId, limit }: PhotoFieldOptions,
): PhotoField {
  const { field, fieldState } = useController({ control, name });
  const uploads = usePhotoUploads({
    fieldId: `${formId}.${name}`,
    limit,
    photoIds: field.value,
    onChange: field.onChange,
  });
  return { uploads, error: fieldState.error?.message };
}
