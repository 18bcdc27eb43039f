import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CategoryGrid } from '../../components/CategoryGrid';
import { FieldError } from '../../components/FieldError';
import { PhotoPicker } from '../../components/PhotoPicker';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useTextField } from '../../hooks/useTextField';
import { limits } from '../../services/generated/limits';
import type { NeedForm } from './useNeedForm';

export function NeedWorkFields({ needForm }: { needForm: NeedForm }): ReactElement {
  const { t } = useTranslation('needs');
  const { form, uploads } = needForm;
  const category = useController({ control: form.control, name: 'category' });
  const { errors } = useFormState({ control: form.control, name: 'photos' });
  const title = useTextField(form.control, 'title');
  const description = useTextField(form.control, 'description');
  const selectedCategory = category.field.value;

  return (
    <>
      <Card>
        <Text role="heading" variant="subheading">
          {t('form.category')}
        </Text>
        <CategoryGrid
          role="radio"
          selected={selectedCategory ? [selectedCategory] : []}
          onSelect={category.field.onChange}
        />
        <FieldError message={category.fieldState.error?.message} />
      </Card>
      <Card>
        <TextField
          {...title}
          label={t('form.title')}
          placeholder={t(`form.titlePlaceholder.${selectedCategory ?? 'technical'}`)}
          characterLimit={limits.titleLength.max}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <TextField
          {...description}
          multiline
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          characterLimit={limits.descriptionLength.max}
        />
      </Card>
      <Card>
        <PhotoPicker
          uploads={uploads}
          label={t('form.photos')}
          hint={t('form.photosHint')}
          error={errors.photos?.message}
        />
      </Card>
    </>
  );
}
