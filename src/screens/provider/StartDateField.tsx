import { addDays } from 'date-fns/addDays';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFormatters } from '../../hooks/useFormatters';
import { limits } from '../../services/generated/limits';
import { getAthensToday, parseCalendarDate, toCalendarDate } from '../../utils/calendarDate';

interface StartDateFieldProps {
  /** YYYY-MM-DD. */
  value: string;
  onChange: (calendarDate: string) => void;
  error?: string;
}

export function StartDateField({ value, onChange, error }: StartDateFieldProps): ReactElement {
  const { t } = useTranslation('provider');
  const { formatDay } = useFormatters();
  const { DateTimePicker } = useAdapters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = parseCalendarDate(getAthensToday());

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View className="gap-1.5">
      <Pressable
        role="button"
        onPress={openPicker}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <IconTile icon={Calendar} size="small" />
        <View className="flex-1">
          <Text variant="caption" color="secondary">
            {t('quoteForm.startDate')}
          </Text>
          <Text>{formatDay(value)}</Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="secondary" />
      </Pressable>
      <FieldError message={error} />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        title={t('quoteForm.startDate')}
        value={parseCalendarDate(value)}
        minimumDate={today}
        maximumDate={addDays(today, limits.startDateDays.max)}
        onConfirm={(date) => onChange(toCalendarDate(date))}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
