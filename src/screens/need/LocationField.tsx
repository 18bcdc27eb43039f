import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/FieldError';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { LocationPicker } from '../../hooks/useLocationPicker';
import { ConfirmedLocation } from './ConfirmedLocation';

interface LocationFieldProps {
  picker: LocationPicker;
  label: string;
  /** Why the app wants the device's position. Shown before the system's permission prompt. */
  purpose: string;
  error?: string;
}

export function LocationField({ picker, label, purpose, error }: LocationFieldProps): ReactElement {
  const { t } = useTranslation(['location', 'common']);
  useAnnouncement(picker.positionError);

  return (
    <View className="gap-3">
      <Text role="heading" variant="subheading">
        {label}
      </Text>
      {picker.value ? (
        <>
          <ConfirmedLocation location={picker.value} picker={picker} />
          <FieldError message={error} />
        </>
      ) : (
        <>
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('useDevice')}
            isLoading={picker.isLocating}
            onPress={picker.requestPosition}
          />
          {picker.positionError !== null && (
            <Band tone="warning" icon={MapPinOff} text={picker.positionError} />
          )}
          {picker.needsSettings && (
            <Button
              variant="link"
              size="small"
              label={t('common:action.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
          <View className="flex-row items-center gap-3">
            <Divider className="flex-1" />
            <Text variant="caption" color="secondary">
              {t('or')}
            </Text>
            <Divider className="flex-1" />
          </View>
          <TextField
            label={t('addressLabel')}
            placeholder={t('addressPlaceholder')}
            autoComplete="street-address"
            autoCorrect={false}
            returnKeyType="search"
            value={picker.query}
            error={picker.queryError ?? error}
            onChangeText={picker.setQuery}
            onSubmitEditing={picker.resolveQuery}
          />
          <Button
            variant="outline"
            size="small"
            icon={Search}
            label={t('find')}
            isLoading={picker.isResolving}
            onPress={picker.resolveQuery}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={picker.isExplaining}
        title={t('explanation.title')}
        message={purpose}
        confirmLabel={t('explanation.confirm')}
        cancelLabel={t('explanation.cancel')}
        onConfirm={picker.confirmExplanation}
        onClose={picker.closeExplanation}
      >
        <IconText icon={ShieldCheck} text={t('explanation.note')} />
      </ConfirmSheet>
    </View>
  );
}
