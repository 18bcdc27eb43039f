import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import { ReportScreen } from './ReportScreen';

const target = { targetType: 'message', targetId: 'message-1' } as const;

function renderReport(userId?: string): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('post', '/reports', { id: 'report-1' });
  return renderScreen(ReportScreen, { name: 'Report', params: { ...target, userId }, api });
}

async function submitScamReport(): Promise<void> {
  await userEvent.press(screen.getByRole('radio', { name: /Scam/ }));
  await pressButton('Send report');
  await screen.findByText('Thanks for telling us');
}

async function confirmBlock(): Promise<void> {
  await pressButton('Block');
  const [sheetButton] = screen.getAllByRole('button', { name: 'Block' }).slice(-1);
  await userEvent.press(sheetButton!);
}

it('sends the target and the reason', async () => {
  const { api } = await renderReport();

  await submitScamReport();

  expect(api.getRequests('post', '/reports')[0]?.body).toEqual({
    ...target,
    reason: 'fraud',
    description: '',
  });
});

it('requires a reason', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose what the problem is.')).toBeOnTheScreen();
});

it('requires details when no listed reason fits', async () => {
  await renderReport();
  await userEvent.press(screen.getByRole('radio', { name: /Something else/ }));

  await pressButton('Send report');

  expect(await screen.findByText('Tell us what the problem is.')).toBeOnTheScreen();
});

it('announces the sent report to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderReport();

  await submitScamReport();

  expect(announce).toHaveBeenCalledWith('Thanks for telling us');
});

it('offers no block when the author is unknown', async () => {
  await renderReport();

  await submitScamReport();

  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
});

it('blocks the author after a confirmation', async () => {
  const { api } = await renderReport('user-2');
  api.on('put', '/me/blocks/{userId}', undefined);
  await submitScamReport();

  await confirmBlock();

  await screen.findByText('The user is blocked.');
  expect(api.getRequests('put', '/me/blocks/{userId}')[0]?.path).toEqual({ userId: 'user-2' });
});

it('shows a failed block in its sheet', async () => {
  const { api } = await renderReport('user-2');
  api.fail('put', '/me/blocks/{userId}', { status: 403, code: 'forbidden' });
  await submitScamReport();

  await confirmBlock();

  expect(await screen.findByText('Your account cannot do this.')).toBeOnTheScreen();
});
