import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { isFuture } from 'date-fns/isFuture';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfToday } from 'date-fns/startOfToday';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FormError } from '../../components/FormError';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/ToastContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useProposeVisit, type Visit } from '../../hooks/useVisit';

interface VisitSheetProps {
  isVisible: boolean;
  needId: string;
  visit: Visit | null;
  onClose: () => void;
}

const defaultHour = 10;

function getInitialTime(visit: Visit | null): Date {
  if (visit && isFuture(visit.scheduledAt)) return new Date(visit.scheduledAt);
  return set(startOfDay(addDays(new Date(), 1)), { hours: defaultHour });
}

function combineDayAndTime(day: Date, time: Date): Date {
  return set(startOfDay(day), { hours: time.getHours(), minutes: time.getMinutes() });
}

export function VisitSheet({ isVisible, needId, visit, onClose }: VisitSheetProps): ReactElement {
  const { t } = useTranslation('visit');
  const { DateTimePicker } = useAdapters();
  const { formatDay, formatTime } = useFormatters();
  const showToast = useToast();
  const proposeVisit = useProposeVisit(needId);
  const [pickedTime, setPickedTime] = useState<Date | null>(null);
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const today = startOfToday();
  const time = pickedTime ?? getInitialTime(visit);
  const hasPassed = !isFuture(time);
  const isUnchanged = visit !== null && new Date(visit.scheduledAt).getTime() === time.getTime();

  function closeSheet(): void {
    setPickedTime(null);
    proposeVisit.reset();
    onClose();
  }

  function sendProposal(): void {
    proposeVisit.mutate(time, {
      onSuccess: () => {
        closeSheet();
        showToast(t('sheet.sent'));
      },
    });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('sheet.title')}
      isDismissible={!proposeVisit.isPending}
      onClose={closeSheet}
      footer={
        <>
          <FormError message={hasPassed ? t('sheet.timePassed') : proposeVisit.errorMessage} />
          <Button
            label={t('sheet.submit')}
            isDisabled={hasPassed || isUnchanged}
            isLoading={proposeVisit.isPending}
            onPress={sendProposal}
          />
        </>
      }
    >
      <Text color="secondary">{t('sheet.hint')}</Text>
      <View className="overflow-hidden rounded-card border border-border">
        <ListRow
          icon={Calendar}
          label={formatDay(time)}
          description={t('sheet.date')}
          onPress={() => setPickerMode('date')}
        />
        <Divider className="mx-4" />
        <ListRow
          icon={Clock}
          label={formatTime(time)}
          description={t('sheet.time')}
          onPress={() => setPickerMode('time')}
        />
      </View>
      {visit?.confirmedAt && (
        <Band tone="warning" icon={TriangleAlert} text={t('sheet.replacesConfirmed')} />
      )}
      {/* iOS presents a picker over a sheet only when it is that sheet's child. */}
      <DateTimePicker
        mode="date"
        title={t('sheet.datePicker')}
        isVisible={pickerMode === 'date'}
        value={time}
        minimumDate={today}
        maximumDate={addYears(today, 1)}
        onConfirm={(day) => setPickedTime(combineDayAndTime(day, time))}
        onClose={() => setPickerMode(null)}
      />
      <DateTimePicker
        mode="time"
        title={t('sheet.timePicker')}
        isVisible={pickerMode === 'time'}
        value={time}
        onConfirm={(timeOfDay) => setPickedTime(combineDayAndTime(time, timeOfDay))}
        onClose={() => setPickerMode(null)}
      />
    </BottomSheet>
  );
}
