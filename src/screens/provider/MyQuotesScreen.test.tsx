import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakeApi';
import { createAwardedNeedDetail } from '../../../test/needFactories';
import { createOwnQuote, secondOfThree } from '../../../test/providerFactories';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { OwnQuote } from '../../hooks/useQuotes';
import { MyQuotesScreen } from './MyQuotesScreen';

function renderQuotes(items: OwnQuote[]): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/me/quotes', { items, nextCursor: null });
  api.on('get', '/me/notifications', { items: [], nextCursor: null, unreadCount: 0 });
  return renderScreen(MyQuotesScreen, { api });
}

test('says what a won need is waiting for', async () => {
  await renderQuotes([
    createOwnQuote({
      status: 'accepted',
      group: 'action_required',
      need: createAwardedNeedDetail(),
    }),
  ]);

  expect(await screen.findByRole('heading', { name: 'Waiting for you' })).toBeOnTheScreen();
  expect(screen.getByText('You won. Mark the job done when you finish.')).toBeOnTheScreen();
});

test('says why an outbid quote waits for the provider', async () => {
  await renderQuotes([createOwnQuote({ group: 'action_required' })]);

  expect(await screen.findByText('Another quote is lower. Review your price.')).toBeOnTheScreen();
});

test.each([
  [3500, 'You were 2nd of 3, €35 above the accepted price.'],
  [-1000, 'You were 2nd of 3, €10 below the accepted price.'],
  [0, 'You were 2nd of 3.'],
])('describes a loss by %i cents', async (differenceFromAcceptedCents, expectedText) => {
  const standing = { ...secondOfThree, differenceFromAcceptedCents };

  await renderQuotes([
    createOwnQuote({ status: 'lost', group: 'closed', standing, need: createAwardedNeedDetail() }),
  ]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("opens a quote's need", async () => {
  const { getCurrentRoute } = await renderQuotes([createOwnQuote()]);

  await userEvent.press(await screen.findByRole('button', { name: /Replace a water heater/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'NeedDetail', params: { needId: 'need-1' } });
});

test('leads to Browse when there are no quotes', async () => {
  const { getCurrentRoute } = await renderQuotes([]);

  await userEvent.press(await screen.findByRole('button', { name: 'Browse jobs' }));

  expect(getCurrentRoute()).toMatchObject({ params: { screen: 'Browse' } });
});

test('mounts only the first of 1,000 quotes', async () => {
  await renderQuotes(
    Array.from({ length: 1000 }, (_, index) => createOwnQuote({ id: `quote-${index}` })),
  );

  expect((await screen.findAllByText('Replace a water heater')).length).toBeLessThan(30);
});
