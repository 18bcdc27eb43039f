import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setOnline } from '../../../test/connectivity';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import {
  createAwardedNeedDetail,
  createNeedDetail,
  createReceivedQuote,
} from '../../../test/needFactories';
import { createPayment } from '../../../test/paymentFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { NeedDetail } from '../../hooks/useNeeds';
import { NeedDetailScreen } from '../need/NeedDetailScreen';

const needId = 'need-1';

function createQuotedNeed(quotes = [createReceivedQuote()]): NeedDetail {
  return createNeedDetail({ quotes, allowedActions: ['accept', 'cancel', 'raise_budget'] });
}

async function renderNeed(need: NeedDetail): Promise<RenderResult & { api: FakeApi }> {
  const api = createFakeApi();
  api.on('get', '/needs/{id}', need);
  const result = await renderScreen(NeedDetailScreen, {
    name: 'NeedDetail',
    params: { needId },
    api,
  });
  await screen.findByRole('heading', { name: need.title });
  return { ...result, api };
}

async function openAcceptSheet(): Promise<{ api: FakeApi }> {
  const result = await renderNeed(createQuotedNeed());
  await pressButton('Accept €210 from Nikos Pappas');
  return result;
}

describe('an open need', () => {
  it('labels a boosted quote as paid placement', async () => {
    await renderNeed(createQuotedNeed([createReceivedQuote({ boosted: true })]));

    expect(await screen.findByText('Paid placement')).toBeOnTheScreen();
  });

  it('keeps the label of the cheapest quote below a boosted one', async () => {
    const boostedQuote = createReceivedQuote({ id: 'quote-2', boosted: true, isCheapest: false });
    await renderNeed(createQuotedNeed([boostedQuote, createReceivedQuote()]));

    expect(await screen.findByText('Lowest price')).toBeOnTheScreen();
  });

  it("opens the provider's profile from a quote", async () => {
    const { getCurrentRoute } = await renderNeed(createQuotedNeed());

    await userEvent.press(await screen.findByText('Nikos Pappas'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'ProviderProfile',
      params: { providerId: 'provider-1', needId },
    });
  });

  it('shows the description on request', async () => {
    await renderNeed(createQuotedNeed());

    await pressButton('Description');

    expect(screen.getByText(/80 litre water heater/)).toBeOnTheScreen();
  });

  it('offers Edit beside the description until the first quote', async () => {
    const { getCurrentRoute } = await renderNeed(createNeedDetail());

    await pressButton('Edit request');

    expect(getCurrentRoute()).toMatchObject({ name: 'EditNeed', params: { needId } });
  });

  it('offers no Accept when the server does not allow it', async () => {
    await renderNeed({ ...createQuotedNeed(), allowedActions: [] });
    await screen.findByText('Nikos Pappas');

    expect(screen.queryByRole('button', { name: /Accept/ })).toBeNull();
  });

  it('cancels after a confirmation', async () => {
    const { api } = await renderNeed(createNeedDetail());
    api.on('post', '/needs/{id}/cancel', createNeedDetail({ status: 'cancelled' }));

    await pressButton('More options');
    await pressButton('Cancel request');
    await screen.findByText('Cancel this request?');
    await pressButton('Cancel request');

    expect(await screen.findByText('Your request was cancelled')).toBeOnTheScreen();
  });
});

describe('the Accept sheet', () => {
  it('sends the amount that it shows', async () => {
    const { api } = await openAcceptSheet();
    api.on('post', '/needs/{id}/accept', createAwardedNeedDetail());

    await pressButton('Accept for €210');

    await screen.findByText('The job is awarded');
    expect(api.getRequests('post', '/needs/{id}/accept')[0]?.body).toEqual({
      quoteId: 'quote-1',
      expectedAmountCents: 21_000,
    });
  });

  it('shows the new price after a 409', async () => {
    const { api } = await openAcceptSheet();
    api.fail('post', '/needs/{id}/accept', { status: 409, code: 'quote_changed' });
    api.on('get', '/needs/{id}', createQuotedNeed([createReceivedQuote({ amountCents: 25_000 })]));

    await pressButton('Accept for €210');

    expect(await screen.findByText(/The price changed from €210 to €250/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept for €250' })).toBeOnTheScreen();
  });

  it('says so when the quote was withdrawn', async () => {
    const { api } = await openAcceptSheet();
    api.fail('post', '/needs/{id}/accept', { status: 409, code: 'quote_changed' });
    api.on('get', '/needs/{id}', createNeedDetail());

    await pressButton('Accept for €210');

    expect(await screen.findByText('This quote is no longer available')).toBeOnTheScreen();
  });

  it('reports success when an earlier attempt had already awarded the quote', async () => {
    const { api } = await openAcceptSheet();
    api.fail('post', '/needs/{id}/accept', { status: 409, code: 'need_not_open' });
    api.on('get', '/needs/{id}', createAwardedNeedDetail());

    await pressButton('Accept for €210');

    expect(await screen.findByText('The job is awarded')).toBeOnTheScreen();
  });

  it('is blocked with a message while offline', async () => {
    await openAcceptSheet();
    await setOnline(false);

    await pressButton('Accept for €210');

    expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
  });
});

describe('raising the budget', () => {
  async function submitBudget(text: string): Promise<FakeApi> {
    const { api } = await renderNeed(createNeedDetail({ suggestsHigherBudget: true }));
    api.on('get', '/price-guide', { range: null, providerCount: 2, hasMoreProviders: false });
    api.on('post', '/needs/{id}/raise-budget', createNeedDetail({ budgetCents: 35_050 }));
    await pressButton('Raise budget');
    await userEvent.paste(screen.getByLabelText('New budget'), text);
    await pressButton('Save new budget');
    return api;
  }

  it('sends the typed amount in cents', async () => {
    const api = await submitBudget('350,50');

    await screen.findByText('Your budget is now €350.50');
    expect(api.getRequests('post', '/needs/{id}/raise-budget')[0]?.body).toEqual({
      budgetCents: 35_050,
    });
  });

  it('refuses an amount that is not higher', async () => {
    await submitBudget('300');

    expect(await screen.findByText('Enter more than €300.')).toBeOnTheScreen();
  });
});

describe('a need that is no longer open', () => {
  it('shows the saving', async () => {
    await renderNeed(createAwardedNeedDetail());

    expect(screen.getByText('30%')).toBeOnTheScreen();
  });

  it('shows what the accepted quote covers', async () => {
    await renderNeed(createAwardedNeedDetail());

    expect(screen.getByText('Fitting and removal of the old one included.')).toBeOnTheScreen();
  });

  it('gives the reason why support hid the need', async () => {
    await renderNeed(createNeedDetail({ status: 'cancelled', hiddenReason: 'An advert.' }));

    expect(screen.getByText(/Reason: An advert/)).toBeOnTheScreen();
  });

  it('shows the refunded amount', async () => {
    const payment = createPayment({ status: 'refunded' });
    await renderNeed(createAwardedNeedDetail({ status: 'cancelled', payment }));

    expect(screen.getByText('€210 refunded')).toBeOnTheScreen();
  });

  it("calls the provider with the phone's dialler", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderNeed(createAwardedNeedDetail());

    await pressButton('Call Nikos Pappas');

    expect(openUrl).toHaveBeenCalledWith('tel:+306987654321');
  });

  it('names an erased provider "Deleted user"', async () => {
    const awardedProvider = { ...createReceivedQuote().provider, displayName: null, phone: null };
    await renderNeed(createAwardedNeedDetail({ awardedProvider }));

    expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  });

  it('continues to Payment after the work is marked received', async () => {
    const { api, getCurrentRoute } = await renderNeed(
      createAwardedNeedDetail({ status: 'done_by_provider', allowedActions: ['mark_received'] }),
    );
    api.on('post', '/needs/{id}/mark-received', createAwardedNeedDetail({ status: 'completed' }));

    await pressButton('Mark received');
    await pressButton('Yes, continue to payment');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Payment' }));
  });

  it.each([
    ['completed', 'pay', 'Pay €210', 'Payment'],
    ['paid', 'review', 'Leave a review', 'Review'],
    ['awarded', 'open_dispute', 'Report a problem', 'DisputeForm'],
    ['cancelled', 'repost', 'Post again', 'PostNeed'],
  ] as const)('when %s, %s is the button "%s" to %s', async (status, action, label, routeName) => {
    const { getCurrentRoute } = await renderNeed(
      createAwardedNeedDetail({ status, allowedActions: [action] }),
    );

    await pressButton(label);

    expect(getCurrentRoute()).toMatchObject({ name: routeName });
  });

  it('hides Pay during a dispute', async () => {
    await renderNeed(createAwardedNeedDetail({ status: 'disputed', allowedActions: [] }));

    expect(screen.queryByRole('button', { name: /Pay/ })).toBeNull();
  });
});
