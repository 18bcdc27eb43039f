import { screen, within } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, renderWithProviders, type RenderResult } from '../../../test/renderScreen';
import { createDispute, openingEvent } from '../../../test/trustFactories';
import type { Dispute } from '../../hooks/useDisputes';
import { DisputeCard } from './DisputeCard';
import { DisputeScreen } from './DisputeScreen';

const params = { disputeId: 'dispute-1' };

function renderDispute(fields: Partial<Dispute> = {}): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/disputes/{id}', createDispute(fields));
  return renderScreen(DisputeScreen, { name: 'Dispute', params, api });
}

describe('DisputeScreen', () => {
  it("shows both sides' statements", async () => {
    const text = 'The leak is in the old pipe.';
    await renderDispute({
      events: [
        openingEvent,
        { ...openingEvent, id: 2, kind: 'replied', actorRole: 'provider', text },
      ],
    });

    expect(await screen.findByText('The new heater leaks at the joint.')).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('dates each step of the timeline', async () => {
    await renderDispute();

    const step = await screen.findByLabelText(/^You opened the dispute/);

    expect(within(step).getByText(/^10 Jan/)).toBeOnTheScreen();
  });

  it('asks the other party for their side', async () => {
    const { getCurrentRoute } = await renderDispute({
      viewerRole: 'provider',
      allowedActions: ['reply'],
    });

    await pressButton('Give your side');

    expect(getCurrentRoute()).toMatchObject({ name: 'DisputeReply', params });
  });

  it('withdraws the dispute after a confirmation', async () => {
    const { api } = await renderDispute();
    const closedDispute = createDispute({ status: 'closed', allowedActions: [] });
    api.on('post', '/disputes/{id}/withdraw', closedDispute);
    await pressButton('Withdraw the dispute');
    api.on('get', '/disputes/{id}', closedDispute);

    await pressButton('Withdraw');

    expect(await screen.findByText('Dispute withdrawn')).toBeOnTheScreen();
  });

  it('shows a refused withdrawal in its sheet', async () => {
    const { api } = await renderDispute();
    api.fail('post', '/disputes/{id}/withdraw', { status: 409, code: 'dispute_closed' });
    await pressButton('Withdraw the dispute');

    await pressButton('Withdraw');

    expect(await screen.findByText('This dispute has ended.')).toBeOnTheScreen();
  });

  it('shows the note of a resolution', async () => {
    const resolutionNote = 'The photos show a faulty joint.';
    await renderDispute({ status: 'resolved_client', resolutionNote, allowedActions: [] });

    expect(await screen.findByText(resolutionNote)).toBeOnTheScreen();
  });

  it('explains a dispute that an account deletion caused', async () => {
    await renderDispute({
      openedBy: null,
      events: [{ ...openingEvent, actorRole: 'system', text: null }],
    });

    expect(await screen.findByText(/asked to delete their account/)).toBeOnTheScreen();
  });

  it('shows an erased party as a deleted user', async () => {
    await renderDispute({
      otherPartyName: null,
      events: [{ ...openingEvent, actorRole: 'provider', text: null }],
    });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });
});

describe('DisputeCard', () => {
  it('opens the dispute', async () => {
    const { getCurrentRoute } = await renderWithProviders(
      <DisputeCard need={{ dispute: { id: 'dispute-1', status: 'in_review' } }} />,
    );

    await pressButton('View the dispute');

    expect(getCurrentRoute()).toMatchObject({ name: 'Dispute', params });
  });
});
