import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { useColorSchemeName, useThemeColors } from '../theme/useTheme';
import type { DateTimePickerProps } from './dateTimePicker';
import { DateTimeSheet } from './DateTimeSheet';

function AndroidDialog(props: DateTimePickerProps): null {
  const { isVisible, mode, value, minimumDate, maximumDate, onConfirm, onClose } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => {
        onConfirm(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (isVisible) {
      openDialog();
    }
  }, [isVisible]);

  return null;
}

function IosSheet(props: DateTimePickerProps): ReactElement {
  const { language } = useLanguage();
  const colorScheme = useColorSchemeName();
  const colors = useThemeColors();

  return (
    <DateTimeSheet
      {...props}
      renderInput={(selection, onSelect) => (
        <View className="items-center">
          <DateTimePicker
            mode={props.mode}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            value={selection}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            locale={language === 'el' ? 'el-GR' : 'en-GB'}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            onValueChange={(_event, date) => onSelect(date)}
          />
        </View>
      )}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}
