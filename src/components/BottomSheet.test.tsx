import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../test/renderScreen';
import { ActionSheet } from './ActionSheet';
import type { SheetProps } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';

const title = 'Sheet title';

function SheetHost({ render }: { render: (props: SheetProps) => ReactElement }): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  return render({ title, isVisible, onClose: () => setIsVisible(false) });
}

async function renderConfirmSheet({ isLoading = false } = {}): Promise<void> {
  const content = { message: 'Message', confirmLabel: 'Confirm', onConfirm: jest.fn(), isLoading };
  await renderWithProviders(
    <SheetHost render={(props) => <ConfirmSheet {...props} {...content} />} />,
  );
}

async function dragHeader(release: { translationY: number; velocityY: number }): Promise<void> {
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId('sheetDrag'), [release, release]),
  );
}

async function pressAndroidBack(): Promise<void> {
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

it.each(['Close', 'Cancel'])('closes on its %s button', async (name) => {
  await renderConfirmSheet();
  await userEvent.press(screen.getByRole('button', { name }));
  expect(screen.queryByText(title)).toBeNull();
});

it("closes on Android's back button", async () => {
  await renderConfirmSheet();
  await pressAndroidBack();
  expect(screen.queryByText(title)).toBeNull();
});

it('stays open while its request runs', async () => {
  await renderConfirmSheet({ isLoading: true });
  await pressAndroidBack();
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('closes after a long drag', async () => {
  await renderConfirmSheet();
  await dragHeader({ translationY: 600, velocityY: 0 });
  expect(screen.queryByText(title)).toBeNull();
});

it('closes after a fast drag', async () => {
  await renderConfirmSheet();
  await dragHeader({ translationY: 20, velocityY: 1500 });
  expect(screen.queryByText(title)).toBeNull();
});

it('stays open after a short, slow drag', async () => {
  await renderConfirmSheet();
  await dragHeader({ translationY: 20, velocityY: 0 });
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('runs an action only after its sheet has closed', async () => {
  const onPress = jest.fn(() => screen.queryByText(title));
  const actions = [{ label: 'Camera', icon: Camera, onPress }];
  await renderWithProviders(
    <SheetHost render={(props) => <ActionSheet {...props} actions={actions} />} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Camera' }));

  await waitFor(() => expect(onPress).toHaveReturnedWith(null));
});
