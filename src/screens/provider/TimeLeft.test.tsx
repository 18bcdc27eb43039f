import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { renderWithProviders } from '../../../test/renderScreen';
import { TimeLeft } from './TimeLeft';

async function renderTimeLeft(hours: number): Promise<void> {
  await renderWithProviders(<TimeLeft deadline={addHours(new Date(), hours).toISOString()} />);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts down while it stays on screen', async () => {
  await renderTimeLeft(4);

  act(() => jest.advanceTimersByTime(60 * 60 * 1000));

  expect(screen.getByText('3 hours left')).toBeOnTheScreen();
});

test('catches up when the app returns from the background', async () => {
  await renderTimeLeft(4);
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(addHours(new Date(), 2));

  act(() => focusManager.setFocused(true));

  expect(screen.getByText('2 hours left')).toBeOnTheScreen();
});

test('says that the deadline of a cached need has passed', async () => {
  await renderTimeLeft(-1);

  expect(screen.getByText('Deadline passed')).toBeOnTheScreen();
});
