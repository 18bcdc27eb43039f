import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldRules } from '../../hooks/useFieldRules';
import {
  useLocationPicker,
  type LocationPicker,
  type PickedLocation,
} from '../../hooks/useLocationPicker';
import type { NeedInput, NeedDetail } from '../../hooks/useNeeds';
import { usePhotoUploads, type PhotoUploads } from '../../hooks/usePhotoUploads';
import { useZodForm, type ZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { categories, type Category } from '../../theme/categories';

const DEFAULT_DEADLINE_DAYS = 3;

export interface NeedFormValues {
  category: Category | null;
  title: string;
  description: string;
  photos: string[];
  location: PickedLocation | null;
  /** Completes a device position, which has no typed address. */
  street: string;
  budget: string;
  deadlineDays: number;
}

export interface NeedForm {
  form: ZodForm<NeedFormValues, NeedInput>;
  uploads: PhotoUploads;
  locationPicker: LocationPicker;
  /** Why the form cannot be sent yet, while a photo is uploading or has failed. */
  uploadMessage: string | null;
}

/** Maps the server's field names and problem codes to the form's fields. */
export const needFieldNames = {
  budgetCents: 'budget',
  addressText: 'location',
  outside_greece: 'location',
  photo_not_found: 'photos',
} as const;

export function createBlankValues(category: Category | null = null): NeedFormValues {
  return {
    category,
    title: '',
    description: '',
    photos: [],
    location: null,
    street: '',
    budget: '',
    deadlineDays: DEFAULT_DEADLINE_DAYS,
  };
}

export function createValuesFromNeed(
  need: NeedDetail,
  formatAmountInput: (cents: number) => string,
): NeedFormValues {
  const { title, description, photos, lat, lng, regionName, addressText } = need;
  return {
    ...createBlankValues(need.category),
    title,
    description,
    photos,
    location: { lat, lng, regionName, addressText: addressText ?? undefined },
    budget: formatAmountInput(need.budgetCents),
  };
}

function useNeedSchema(): z.ZodType<NeedInput, NeedFormValues> {
  const { t } = useTranslation(['needs', 'location']);
  const rules = useFieldRules();
  return z
    .object({
      category: rules.choice(categories, t('form.categoryRequired')),
      title: rules.text(limits.titleLength),
      description: rules.text(limits.descriptionLength),
      photos: z.array(z.string()),
      location: z
        .custom<PickedLocation | null>()
        .pipe(z.custom<PickedLocation>((value) => value !== null, t('location:required'))),
      // Half of the address limit leaves room for the town's name.
      street: rules.text({ max: limits.addressLength.max / 2 }),
      budget: rules.amount(limits.budgetCents),
      deadlineDays: z.number(),
    })
    .transform(({ location, street, budget, ...fields }) => ({
      ...fields,
      lat: location.lat,
      lng: location.lng,
      addressText: location.addressText ?? [street, location.regionName].filter(Boolean).join(', '),
      budgetCents: budget,
    }));
}

/**
 * The state that Post Need and Edit Need share. It outlives the step that shows a field.
 * formId is unique to the form and to the need that it edits.
 */
export function useNeedForm(formId: string, initialValues: NeedFormValues): NeedForm {
  const { t } = useTranslation('needs');
  const form = useZodForm(useNeedSchema(), initialValues);
  const [photoIds, location] = useWatch({ control: form.control, name: ['photos', 'location'] });

  const uploads = usePhotoUploads({
    fieldId: `${formId}.photos`,
    limit: limits.needPhotoCount.max,
    photoIds,
    onChange: (ids) => form.setValue('photos', ids, { shouldDirty: true, shouldValidate: true }),
  });
  const locationPicker = useLocationPicker({
    value: location,
    onChange: (value) =>
      form.setValue('location', value, { shouldDirty: true, shouldValidate: value !== null }),
  });

  const failureMessage = uploads.hasFailed ? t('form.photosFailed') : null;
  const uploadMessage = uploads.isUploading ? t('form.photosUploading') : failureMessage;
  return { form, uploads, locationPicker, uploadMessage };
}
