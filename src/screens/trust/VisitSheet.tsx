import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { isFuture } from 'date-fns/isFuture';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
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

/** Mounted only while open, so that each opening starts from the current visit. */
export function VisitSheet({ needId, visit, onClose }: VisitSheetProps): ReactElement {
  const { t } = useTranslation('visit');
  const { DateTimePicker } = useAdapters();
  const { formatDay, formatTime } = useFormatters();
  const showToast = useToast();
  const proposeVisit = useProposeVisit(needId);
  const [openedAt] = useState(() => new Date());
  const [time, setTime] = useState(() => getInitialTime(visit));
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const hasPassed = !isFuture(time);
  const isUnchanged = visit !== null && new Date(visit.scheduledAt).getTime() === time.getTime();

  function sendProposal(): void {
    proposeVisit.mutate(time, {
      onSuccess: () => {
        onClose();
        showToast(t('sheet.sent'));
      },
    });
  }

  return (
    <BottomSheet
      isVisible
      title={t('sheet.title')}
      onClose={onClose}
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
      <DateTimePicker
        mode="date"
        title={t('sheet.datePicker')}
        isVisible={pickerMode === 'date'}
        value={time}
        minimumDate={openedAt}
        maximumDate={addYears(openedAt, 1)}
        onConfirm={(day) => setTime(combineDayAndTime(day, time))}
        onClose={() => setPickerMode(null)}
      />
      <DateTimePicker
        mode="time"
        title={t('sheet.timePicker')}
        isVisible={pickerMode === 'time'}
        value={time}
        onConfirm={(pickedTime) => setTime(combineDayAndTime(time, pickedTime))}
        onClose={() => setPickerMode(null)}
      />
    </BottomSheet>
  );
}
