import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { setOnline } from '../../../test/connectivity';
import { createUser } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import {
  createProviderNeed,
  createQuote,
  createQuotedProviderNeed,
} from '../../../test/providerFactories';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { NeedDetail } from '../../hooks/useNeeds';
import { getAccountStorageKey } from '../../services/accountStorage';
import { writeJson } from '../../services/jsonStorage';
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

test("moves a draft's start date that has passed to today", async () => {
  const draft = { amountCents: '180', message: '', startDate: '2020-01-01' };
  await writeJson(getAccountStorageKey(createUser().id, 'draft.quote.need-1'), draft);
  await renderForm();
  await screen.findByDisplayValue('180');

  await pressButton('Send quote');

  await screen.findByText('Quote sent');
  expect(api.getRequests('post', '/needs/{id}/quotes')[0]?.body.startDate).toBe(getAthensToday());
});

test("focuses the message on the amount's Next key", async () => {
  await renderForm();

  fireEvent(await screen.findByLabelText(amountLabel), 'submitEditing');

  const { mock } = jest.mocked(TextInput.prototype.focus);
  await waitFor(() =>
    expect(mock.contexts).toMatchObject([{ props: { 'aria-label': 'Message to the client' } }]),
  );
});

test('asks before the back gesture leaves an unsent quote', async () => {
  const { goBack, getCurrentRoute } = await renderForm();
  await enterAmount('200');

  goBack();

  expect(getCurrentRoute()?.name).toBe('QuoteForm');
});

describe('with the keyboard open', () => {
  const mockKeyboardState = jest.mocked(useKeyboardState);
  const defaultImplementation = mockKeyboardState.getMockImplementation();
  beforeEach(() => mockKeyboardState.mockReturnValue(true));
  afterEach(() => mockKeyboardState.mockImplementation(defaultImplementation));

  test('keeps only the primary action in the footer', async () => {
    await renderForm(createQuotedProviderNeed());

    await screen.findByRole('button', { name: 'Update quote' });
    expect(screen.queryByRole('button', { name: 'Withdraw quote' })).toBeNull();
  });
});
