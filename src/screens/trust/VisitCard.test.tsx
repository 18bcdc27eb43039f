import { screen } from '@testing-library/react-native';
import { addDays, set, startOfDay } from 'date-fns';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createAwardedNeedDetail } from '../../../test/needFactories';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders, type RenderResult } from '../../../test/renderScreen';
import type { DateTimePickerProps } from '../../adapters/dateTimePicker';
import type { NeedDetail } from '../../hooks/useNeeds';
import type { Visit } from '../../hooks/useVisit';
import { VisitCard } from './VisitCard';

function getTime(dayOffset: number, hours: number): Date {
  return set(startOfDay(addDays(new Date(), dayOffset)), { hours });
}

const proposal = {
  scheduledAt: getTime(2, 9).toISOString(),
  proposedBy: 'provider-1',
  confirmedAt: null,
};
const receivedProposal: Partial<NeedDetail> = {
  visit: proposal,
  allowedActions: ['propose_visit', 'confirm_visit'],
};

/** Renders the card with date and time pickers that both answer pickedTime. */
function renderCard(fields: Partial<NeedDetail>, pickedTime = new Date()): Promise<RenderResult> {
  function DateTimePicker({ isVisible, onConfirm }: DateTimePickerProps): ReactElement | null {
    return isVisible ? (
      <Pressable role="button" aria-label="Pick" onPress={() => onConfirm(pickedTime)} />
    ) : null;
  }
  return renderWithProviders(<VisitCard need={createAwardedNeedDetail(fields)} />, {
    adapters: { DateTimePicker },
  });
}

it.each([
  ['day', /Tomorrow/, getTime(4, 10)],
  ['time', /10:00/, getTime(1, 17)],
])('changes only the %s that was picked', async (_part, rowName, expectedTime) => {
  const { api } = await renderCard({}, getTime(4, 17));
  api.on('put', '/needs/{id}/visit', proposal);
  await pressButton('Propose a time');
  await pressButton(rowName);
  await pressButton('Pick');

  await pressButton('Send proposal');

  await screen.findByText('Your proposal was sent.');
  expect(api.getRequests('put', '/needs/{id}/visit')[0]?.body).toEqual({
    scheduledAt: expectedTime.toISOString(),
  });
});

it('refuses a time that has passed', async () => {
  await renderCard({}, getTime(-1, 10));
  await pressButton('Propose a time');
  await pressButton(/Tomorrow/);

  await pressButton('Pick');

  expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
});

it('keeps the sheet open while the proposal is being sent', async () => {
  const { api } = await renderCard({});
  let sendResponse: (visit: Visit) => void;
  api.on(
    'put',
    '/needs/{id}/visit',
    () => new Promise<Visit>((resolve) => (sendResponse = resolve)),
  );
  await pressButton('Propose a time');
  await pressButton('Send proposal');

  await pressButton('Close');

  expect(screen.getByText('When suits you?')).toBeOnTheScreen();
  sendResponse!(proposal);
  await screen.findByText('Your proposal was sent.');
});

it('confirms the time on screen', async () => {
  const { api } = await renderCard(receivedProposal);
  api.on('post', '/needs/{id}/visit/confirm', proposal);

  await pressButton('Confirm the visit');

  await screen.findByText('The visit is confirmed.');
  expect(api.getRequests('post', '/needs/{id}/visit/confirm')[0]?.body).toEqual({
    expectedScheduledAt: proposal.scheduledAt,
  });
});

it('says so when the proposal changed before the confirmation', async () => {
  const { api } = await renderCard(receivedProposal);
  api.fail('post', '/needs/{id}/visit/confirm', { status: 409, code: 'visit_changed' });

  await pressButton('Confirm the visit');

  expect(await screen.findByText(/The visit has just changed/)).toBeOnTheScreen();
});

it.each([
  ['Awaiting confirmation', proposal],
  ['Confirmed', { ...proposal, confirmedAt: new Date().toISOString() }],
  ['Not confirmed in time', { ...proposal, scheduledAt: getTime(-1, 9).toISOString() }],
])('shows the status %s', async (expectedStatus, visit) => {
  await renderCard({ visit });

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it('warns that a change replaces the agreed time', async () => {
  await renderCard({ visit: { ...proposal, confirmedAt: new Date().toISOString() } });

  await pressButton('Change the time');

  expect(screen.getByText(/This replaces the agreed time/)).toBeOnTheScreen();
});

it('is absent once the work is done', async () => {
  await renderCard({ status: 'done_by_provider', visit: proposal, allowedActions: [] });

  expect(screen.queryByText('Visit')).toBeNull();
});
