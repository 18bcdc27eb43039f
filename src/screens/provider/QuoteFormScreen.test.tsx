import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { setOnline } from '../../../test/connectivity';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import {
  createProviderNeed,
  createQuote,
  createQuotedProviderNeed,
} from '../../../test/providerFactories';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { NeedDetail } from '../../hooks/useNeeds';
import { getAthensToday } from '../../utils/calendarDate';
import { QuoteFormScreen } from './QuoteFormScreen';

const amountLabel = 'Your price, VAT included';
let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  api.on('get', '/me/quote-messages', { messages: ['Materials included.'] });
  api.on('post', '/needs/{id}/quotes', createQuote());
  api.on('patch', '/quotes/{id}', createQuote());
});

function renderForm(need: NeedDetail = createProviderNeed()): Promise<RenderResult> {
  api.on('get', '/needs/{id}', need);
  return renderScreen(QuoteFormScreen, { name: 'QuoteForm', params: { needId: need.id }, api });
}

async function enterAmount(text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(amountLabel), text);
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('sends the amount in cents and returns to the need', async () => {
  const { getCurrentRoute } = await renderForm();

  await enterAmount('199,50');
  await pressButton('Send quote');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('NeedDetail'));
  expect(api.getRequests('post', '/needs/{id}/quotes')[0]?.body).toEqual({
    amountCents: 19_950,
    message: '',
    startDate: getAthensToday(),
  });
});

test('rejects an amount above the budget beside the field', async () => {
  await renderForm();

  await enterAmount('350');
  await pressButton('Send quote');

  expect(
    await screen.findByText('Your price is above the client’s €300 budget.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('post', '/needs/{id}/quotes')).toEqual([]);
});

test('sends nothing while offline and keeps the amount', async () => {
  await renderForm();
  await enterAmount('200');

  setOnline(false);
  await pressButton('Send quote');

  expect(api.getRequests('post', '/needs/{id}/quotes')).toEqual([]);
  expect(screen.getByLabelText(amountLabel)).toHaveDisplayValue('200');
});

test('fills the message from a recent one', async () => {
  await renderForm();

  await pressButton('Reuse a message');
  await pressButton('Materials included.');

  expect(screen.getByLabelText('Message to the client')).toHaveDisplayValue('Materials included.');
});

test('restores the draft after a restart', async () => {
  const { unmount } = await renderForm();
  await enterAmount('180');
  unmount();

  await renderForm();

  expect(await screen.findByDisplayValue('180')).toBeOnTheScreen();
});

test('edits the active quote', async () => {
  await renderForm(createQuotedProviderNeed());

  await enterAmount('205');
  await pressButton('Update quote');

  await screen.findByText('Quote updated');
  expect(api.getRequests('patch', '/quotes/{id}')[0]?.body).toMatchObject({
    amountCents: 20_500,
    message: 'Fitting included.',
  });
});

test('moves a start date that has passed to today', async () => {
  await renderForm(
    createQuotedProviderNeed({ ownQuote: createQuote({ startDate: '2020-01-01' }) }),
  );

  await pressButton('Update quote');

  await screen.findByText('Quote updated');
  expect(api.getRequests('patch', '/quotes/{id}')[0]?.body).toMatchObject({
    startDate: getAthensToday(),
  });
});

test('withdraws the quote after a confirmation', async () => {
  api.on('post', '/quotes/{id}/withdraw', createQuote({ status: 'withdrawn' }));
  await renderForm(createQuotedProviderNeed());

  await pressButton('Withdraw quote');
  await pressButton('Withdraw');

  expect(await screen.findByText('Quote withdrawn')).toBeOnTheScreen();
});

test.each([
  ['none', 'Start verification'],
  ['pending', 'See verification'],
  ['rejected', 'Send new documents'],
] as const)('links to Verification when its status is %s', async (viewerVerification, label) => {
  const { getCurrentRoute } = await renderForm(
    createProviderNeed({ viewerVerification, allowedActions: [] }),
  );

  await pressButton(label);

  expect(getCurrentRoute()?.name).toBe('Verification');
});

test('says so when the need closes before the quote arrives', async () => {
  await renderForm();
  await enterAmount('200');
  api.fail('post', '/needs/{id}/quotes', { status: 409, code: 'need_not_open' });
  api.on('get', '/needs/{id}', createProviderNeed({ status: 'expired', allowedActions: [] }));

  await pressButton('Send quote');

  expect(await screen.findByText('Quotes are closed')).toBeOnTheScreen();
});
