import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryGrid } from '../../components/CategoryGrid';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FieldFooter } from '../../components/FieldFooter';
import { FormBody } from '../../components/FormBody';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLocationPicker } from '../../hooks/useLocationPicker';
import { useSaveProviderProfile, type OwnProviderProfile } from '../../hooks/useProviderProfile';
import { useTextField } from '../../hooks/useTextField';
import { limits } from '../../services/generated/limits';
import type { Category } from '../../theme/categories';
import { LocationField } from '../need/LocationField';
import { RadiusField } from './RadiusField';
import { useProviderProfileForm } from './useProviderProfileForm';

interface ProviderProfileFormProps {
  header: ReactElement;
  /** Undefined for a user who is becoming a provider. */
  profile: OwnProviderProfile | undefined;
  onSaved: () => void;
}

function toggleCategory(selected: Category[], category: Category): Category[] {
  return selected.includes(category)
    ? selected.filter((value) => value !== category)
    : [...selected, category];
}

export function ProviderProfileForm({
  header,
  profile,
  onSaved,
}: ProviderProfileFormProps): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const saveProfile = useSaveProviderProfile();
  const form = useProviderProfileForm(profile);
  const { control, formState } = form;
  const categories = useController({ control, name: 'categories' }).field;
  const base = useController({ control, name: 'base' }).field;
  const radius = useController({ control, name: 'radiusKm' }).field;
  const bio = useTextField(control, 'bio');
  const picker = useLocationPicker({ value: base.value, onChange: base.onChange });
  const guard = useDiscardGuard(formState.isDirty);

  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ base: { lat, lng }, ...fields }) => {
      await saveProfile.mutateAsync({ ...fields, baseLat: lat, baseLng: lng });
      guard.allowLeave();
      onSaved();
    },
    { outside_greece: 'base' },
  );

  // A grid or a picker cannot take the focus, so its error can be scrolled out of view.
  function getFooterError(): string | null {
    if (formState.errors.categories) return t('profileForm.missingCategories');
    if (picker.queryError) return picker.queryError;
    return formState.errors.base ? t('profileForm.invalidBase') : errorMessage;
  }

  function submitOrResolveBase(): void {
    if (!base.value && picker.query.trim() !== '') picker.resolveQuery();
    else submit();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <FormError message={getFooterError()} />
          <Button
            label={t(profile ? 'common:action.save' : 'common:action.continue')}
            isLoading={isSubmitting || picker.isResolving}
            onPress={submitOrResolveBase}
          />
        </>
      }
    >
      <FormBody>
        {!profile && <Band tone="success" icon={HandCoins} text={t('profileForm.intro')} />}
        <Card>
          <Text role="heading" variant="subheading">
            {t('profileForm.categories')}
          </Text>
          <CategoryGrid
            role="checkbox"
            selected={categories.value}
            onSelect={(category) => categories.onChange(toggleCategory(categories.value, category))}
          />
          <FieldFooter
            hint={t('profileForm.categoriesHint')}
            error={formState.errors.categories?.message}
          />
        </Card>
        <Card>
          <LocationField
            picker={picker}
            label={t('profileForm.base')}
            purpose={t('profileForm.basePurpose')}
            error={formState.errors.base?.message}
          />
        </Card>
        <Card>
          <RadiusField value={radius.value} onChange={radius.onChange} />
        </Card>
        <Card>
          <TextField
            multiline
            label={t('profileForm.bio')}
            hint={t('profileForm.bioHint')}
            placeholder={t('profileForm.bioPlaceholder')}
            characterLimit={limits.bioLength.max}
            {...bio}
          />
        </Card>
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
