import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakeApi';
import {
  createAwardedNeedDetail,
  createNeedDetail,
  createReceivedQuote,
} from '../../../test/needFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { NeedDetail } from '../../hooks/useNeeds';
import { NeedDetailScreen } from '../need/NeedDetailScreen';

// Without the timeout, an action that awaits the refetch never finishes.
jest.mock('../../utils/waitWithTimeout', () => ({
  waitWithTimeout: (promise: Promise<unknown>) => promise,
}));

/** Loads need once. Every later request for it gets no response. */
async function renderWithStalledRefetch(need: NeedDetail): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/needs/{id}', need);
  const params = { needId: need.id };
  const result = await renderScreen(NeedDetailScreen, { name: 'NeedDetail', params, api });
  await screen.findByRole('heading', { name: need.title });
  api.on('get', '/needs/{id}', () => new Promise(() => undefined));
  return result;
}

it('finishes Accept without the refetch', async () => {
  const { api } = await renderWithStalledRefetch(
    createNeedDetail({ quotes: [createReceivedQuote()], allowedActions: ['accept'] }),
  );
  api.on('post', '/needs/{id}/accept', createAwardedNeedDetail());

  await pressButton('Accept €210 from Nikos Pappas');
  await pressButton('Accept for €210');

  expect(await screen.findByText('The job is awarded')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Call Nikos Pappas' })).toBeOnTheScreen();
});

it('finishes Cancel without the refetch', async () => {
  const { api } = await renderWithStalledRefetch(createNeedDetail());
  api.on('post', '/needs/{id}/cancel', createNeedDetail({ status: 'cancelled' }));

  await pressButton('More options');
  await pressButton('Cancel request');
  await screen.findByText('Cancel this request?');
  await pressButton('Cancel request');

  expect(await screen.findByText('Your request was cancelled')).toBeOnTheScreen();
});

it('finishes Mark received without the refetch', async () => {
  const { api, getCurrentRoute } = await renderWithStalledRefetch(
    createAwardedNeedDetail({ status: 'done_by_provider', allowedActions: ['mark_received'] }),
  );
  api.on('post', '/needs/{id}/mark-received', createAwardedNeedDetail({ status: 'completed' }));

  await pressButton('Mark received');
  await pressButton('Yes, continue to payment');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Payment' }));
});
