import { screen, waitFor } from '@testing-library/react-native';

import { createConfig } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import {
  createProviderNeed,
  createQuote,
  createQuotedProviderNeed,
  createWonProviderNeed,
  secondOfThree,
} from '../../../test/providerFactories';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { NeedDetail } from '../../hooks/useNeeds';
import { NeedDetailScreen } from '../need/NeedDetailScreen';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

function renderNeed(need: NeedDetail): Promise<RenderResult> {
  api.on('get', '/needs/{id}', need);
  return renderScreen(NeedDetailScreen, { name: 'NeedDetail', params: { needId: need.id }, api });
}

test.each([
  ['Make a quote', 'QuoteForm', createProviderNeed()],
  ['Edit quote', 'QuoteForm', createQuotedProviderNeed()],
  ['Boost', 'Boost', createQuotedProviderNeed()],
  ['Message', 'Chat', createQuotedProviderNeed()],
  [
    'Review the client',
    'Review',
    createWonProviderNeed({ status: 'paid', allowedActions: ['review'] }),
  ],
])('"%s" opens %s', async (label, routeName, need) => {
  const { getCurrentRoute } = await renderNeed(need);

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { needId: need.id } });
});

test.each([
  ['Open a dispute', 'DisputeForm'],
  ['Report', 'Report'],
])('"%s" in the menu opens %s', async (label, routeName) => {
  const { getCurrentRoute } = await renderNeed(createWonProviderNeed());

  await pressButton('More options');
  await pressButton(label);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe(routeName));
});

test("shows the client's record before a quote", async () => {
  const need = createProviderNeed();
  const record = { ratingAvg: 4.5, ratingCount: 2, paidCount: 7, awardedPercent: 88 };

  await renderNeed({ ...need, client: { ...need.client, ...record } });

  expect(await screen.findByText('88%')).toBeOnTheScreen();
  expect(screen.getByText('★ 4.5')).toBeOnTheScreen();
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('shows by how much the own quote is outbid', async () => {
  await renderNeed(createQuotedProviderNeed());

  expect(await screen.findByText('Another quote is €35 lower than yours.')).toBeOnTheScreen();
});

test('hides Boost when the server has the capability off', async () => {
  api.on('get', '/config', { ...createConfig(), capabilities: { payments: true, boost: false } });

  await renderNeed(createQuotedProviderNeed());

  await screen.findByRole('button', { name: 'Edit quote' });
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Boost' })).not.toBeOnTheScreen(),
  );
});

test('marks the work done after a confirmation', async () => {
  await renderNeed(createWonProviderNeed());
  await pressButton('Mark as done');
  const doneNeed = createWonProviderNeed({ status: 'done_by_provider', allowedActions: [] });
  api.on('post', '/needs/{id}/mark-done', doneNeed);
  api.on('get', '/needs/{id}', doneNeed);

  await pressButton('Yes, it’s done');

  expect(await screen.findByText('Marked as done. We’ve notified the client.')).toBeOnTheScreen();
});

test('shows the rank and the price difference after a loss', async () => {
  await renderNeed(
    createProviderNeed({
      status: 'awarded',
      ownQuote: createQuote({ status: 'lost' }),
      standing: { ...secondOfThree, differenceFromAcceptedCents: 3500 },
      allowedActions: [],
    }),
  );

  expect(
    await screen.findByText('You were 2nd of 3, €35 above the accepted price.'),
  ).toBeOnTheScreen();
});

test('leads on to other needs from one that was lost', async () => {
  const { getCurrentRoute } = await renderNeed(
    createProviderNeed({ status: 'expired', allowedActions: [] }),
  );

  await pressButton('Find more jobs');

  expect(getCurrentRoute()?.name).toBe('Home');
});

test('leads a restricted account to the Quote Form, which explains the restriction', async () => {
  const { getCurrentRoute } = await renderNeed(createProviderNeed({ allowedActions: [] }));

  await pressButton('Make a quote');

  expect(getCurrentRoute()?.name).toBe('QuoteForm');
});
