import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactForm } from '../hooks/useContactForm';
import { Card } from './Card';
import { PhoneField } from './PhoneField';
import { TextField } from './TextField';

export function ContactFields({ form }: { form: ContactForm }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Card isPadded={false} className="gap-5 p-4">
      <TextField
        label={t('contact.name')}
        hint={t('contact.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={form.focusPhone}
        {...form.nameField}
      />
      <PhoneField
        label={t('contact.phone')}
        hint={t('contact.phoneHint')}
        onSubmitEditing={form.submit}
        {...form.phoneField}
      />
    </Card>
  );
}
