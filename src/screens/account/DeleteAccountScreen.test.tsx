import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { DeletionStatus } from '../../hooks/useAccount';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const PATH = '/me/deletion-request';
const notRequested: DeletionStatus = {
  status: 'not_requested',
  escalatesAt: null,
  unfinishedNeeds: [{ id: 'need-1', title: 'Water heater', category: 'technical' }],
};
const disputeRefusal = {
  status: 409,
  code: 'deletion_blocked_by_dispute',
  needId: 'need-1',
  disputeId: 'dispute-1',
} as const;

async function confirmDeletion(api: FakeApi): Promise<RenderResult> {
  api.setDefault('get', PATH, notRequested);
  const result = await renderScreen(DeleteAccountScreen, { name: 'DeleteAccount', api });
  await pressButton('Request deletion');
  await pressButton('Delete permanently');
  return result;
}

describe('DeleteAccountScreen', () => {
  it('warns before the confirmation that an unfinished job delays erasure', async () => {
    const api = createFakeApi();
    api.on('get', PATH, notRequested);
    await renderScreen(DeleteAccountScreen, { name: 'DeleteAccount', api });

    await pressButton('Request deletion');

    expect(screen.getByText(/erased once your awarded jobs are finished/)).toBeOnTheScreen();
  });

  it('removes the token after an immediate erasure', async () => {
    const api = createFakeApi();
    api.on('post', PATH, { status: 'erased', escalatesAt: null, unfinishedNeeds: [] });

    const { adapters } = await confirmDeletion(api);

    await waitFor(async () => expect(await adapters.tokenStorage.getToken()).toBeNull());
  });

  it('lists the jobs that delay erasure', async () => {
    const pending: DeletionStatus = {
      ...notRequested,
      status: 'pending',
      escalatesAt: '2027-02-02T10:00:00.000Z',
    };
    const api = createFakeApi();
    api.on('post', PATH, () => {
      api.on('get', PATH, pending);
      return pending;
    });

    await confirmDeletion(api);

    await screen.findByText('Deletion requested');
    expect(screen.getByRole('button', { name: 'Water heater' })).toBeOnTheScreen();
  });

  it('names the job whose dispute blocks the request', async () => {
    const api = createFakeApi();
    api.fail('post', PATH, disputeRefusal);
    await confirmDeletion(api);
    expect(await screen.findByText(/the dispute about “Water heater”/)).toBeOnTheScreen();
  });

  it('links to the dispute that blocks the request', async () => {
    const api = createFakeApi();
    api.fail('post', PATH, disputeRefusal);
    const { getCurrentRoute } = await confirmDeletion(api);

    await pressButton('View dispute');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Dispute',
      params: { disputeId: 'dispute-1' },
    });
  });

  it('shows another failure in the sheet', async () => {
    const api = createFakeApi();
    api.fail('post', PATH, { status: 500, code: 'internal_error' });
    await confirmDeletion(api);
    expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong on our side/);
  });
});
