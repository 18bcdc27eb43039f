import { userEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { setOnline } from '../../test/connectivity';
import { renderWithProviders } from '../../test/renderScreen';
import { OfflineBanner } from './OfflineBanner';
import { Stepper } from './Stepper';

const { announceForAccessibility } = AccessibilityInfo;

function DayStepper(): ReactElement {
  const [dayCount, setDayCount] = useState(3);
  return (
    <Stepper
      label="Deadline"
      min={1}
      max={9}
      value={dayCount}
      valueLabel={`${dayCount} days`}
      onChange={setDayCount}
    />
  );
}

it('announces a lost connection', async () => {
  await renderWithProviders(<OfflineBanner />);
  setOnline(false);
  expect(announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/offline/i));
});

it("announces a stepper's value after a step", async () => {
  await renderWithProviders(<DayStepper />);
  await userEvent.press(screen.getByRole('button', { name: /Increase/ }));
  expect(announceForAccessibility).toHaveBeenCalledWith('4 days');
});

it("does not announce a stepper's initial value", async () => {
  await renderWithProviders(<DayStepper />);
  expect(announceForAccessibility).not.toHaveBeenCalled();
});
