import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldFooter } from '../../components/FieldFooter';
import { Icon } from '../../components/Icon';
import { PhoneField } from '../../components/PhoneField';
import { Text } from '../../components/Text';
import type { ContactForm } from '../../hooks/useContactForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmailSupportButton } from './EmailSupportButton';

/** The contact fields of a provider whose verification is pending or approved. */
export function LockedNameFields({ form }: { form: ContactForm }): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const savedName = useCurrentUser().displayName ?? '';
  const { value: formName, onChangeText: setFormName } = form.nameField;

  // A name typed before the status was known would make the server refuse every save.
  useEffect(() => {
    if (formName !== savedName) setFormName(savedName);
  }, [formName, savedName, setFormName]);

  return (
    <Card isPadded={false} className="gap-5 p-4">
      <View className="gap-1.5">
        <Text weight="semibold">{t('auth:contact.name')}</Text>
        <View className="min-h-[52px] flex-row items-center gap-2 rounded-control bg-background px-3.5 py-2">
          <Text className="flex-1">{savedName}</Text>
          <Icon icon={Lock} size={18} color="secondary" />
        </View>
        <FieldFooter hint={t('edit.nameLocked')} />
        <View className="items-start pt-1">
          <EmailSupportButton />
        </View>
      </View>
      <PhoneField
        label={t('auth:contact.phone')}
        hint={t('auth:contact.phoneHint')}
        onSubmitEditing={form.submit}
        {...form.phoneField}
      />
    </Card>
  );
}
