import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../test/renderScreen';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const nativePicker = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock;
const minimumDate = new Date(2027, 0, 10);
const pickedDate = new Date(2027, 0, 14);
const onConfirm = jest.fn();
const onClose = jest.fn();

async function renderPicker(isVisible = true): Promise<void> {
  await renderWithProviders(
    <NativeDateTimePicker
      isVisible={isVisible}
      mode="date"
      title="Start"
      value={minimumDate}
      minimumDate={minimumDate}
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
}

async function confirmDate(date: Date): Promise<void> {
  act(() => nativePicker.mock.lastCall[0].onValueChange({}, date));
  if (!isAndroid) {
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

async function cancelPicker(): Promise<void> {
  if (isAndroid) {
    nativePicker.mock.lastCall[0].onDismiss();
  } else {
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  }
}

it('opens nothing while hidden', async () => {
  await renderPicker(false);
  expect(nativePicker).not.toHaveBeenCalled();
});

it('passes the minimum date on', async () => {
  await renderPicker();
  expect(nativePicker.mock.lastCall[0]).toMatchObject({ minimumDate });
});

it('confirms the picked date', async () => {
  await renderPicker();
  await confirmDate(pickedDate);
  expect(onConfirm).toHaveBeenCalledWith(pickedDate);
});

it('closes without a date after a cancellation', async () => {
  await renderPicker();
  await cancelPicker();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
