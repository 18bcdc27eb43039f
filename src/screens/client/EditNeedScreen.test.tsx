import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createNeedDetail } from '../../../test/needFactories';
import { renderScreen } from '../../../test/renderScreen';
import { EditNeedScreen } from './EditNeedScreen';

async function renderEditNeed(need = createNeedDetail()): Promise<FakeApi> {
  const api = createFakeApi();
  api.on('get', '/needs/{id}', need);
  api.on('put', '/needs/{id}', need);
  api.on('get', '/price-guide', { range: null, providerCount: 3, hasMoreProviders: false });
  await renderScreen(EditNeedScreen, { name: 'EditNeed', params: { needId: need.id }, api });
  return api;
}

async function saveTitle(title: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Title'), title);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('EditNeedScreen', () => {
  it('saves the changed field with the others as they were', async () => {
    const api = await renderEditNeed();

    await saveTitle('Repair a water heater');

    await screen.findByText('Your changes are saved');
    expect(api.getRequests('put', '/needs/{id}')[0]?.body).toMatchObject({
      title: 'Repair a water heater',
      addressText: 'Dedalou 12, Heraklion',
      budgetCents: 30_000,
      deadlineDays: 3,
    });
  });

  it('keeps the typed text when a quote arrived meanwhile', async () => {
    const api = await renderEditNeed();
    await screen.findByLabelText('Title');
    api.fail('put', '/needs/{id}', { status: 409, code: 'need_has_quotes' });
    api.on('get', '/needs/{id}', createNeedDetail({ allowedActions: ['accept'] }));

    await saveTitle('Repair a water heater');

    await screen.findByRole('alert');
    expect(screen.getByDisplayValue('Repair a water heater')).toBeOnTheScreen();
  });

  it('repeats a missing location above Save, where it is in view', async () => {
    await renderEditNeed();
    await userEvent.press(await screen.findByRole('button', { name: 'Change location' }));

    await saveTitle('Repair a water heater');

    expect(await screen.findAllByText('Use your location or find an address.')).toHaveLength(2);
  });

  it('explains why a need with a quote cannot be edited', async () => {
    await renderEditNeed(createNeedDetail({ allowedActions: ['accept'] }));

    expect(await screen.findByText('This request can no longer be edited')).toBeOnTheScreen();
  });
});
