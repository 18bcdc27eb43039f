import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { useTextField } from '../../hooks/useTextField';
import { LocationField } from '../need/LocationField';
import type { NeedForm } from './useNeedForm';

export function NeedLocationFields({ needForm }: { needForm: NeedForm }): ReactElement {
  const { t } = useTranslation('needs');
  const { form, locationPicker } = needForm;
  const { errors } = useFormState({ control: form.control, name: 'location' });
  const street = useTextField(form.control, 'street');
  const isDevicePosition = locationPicker.value !== null && !locationPicker.value.addressText;

  return (
    <Card>
      <LocationField
        picker={locationPicker}
        label={t('form.where')}
        purpose={t('form.locationPurpose')}
        error={errors.location?.message}
      />
      {isDevicePosition && (
        <TextField
          {...street}
          label={t('form.street')}
          autoComplete="street-address"
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
