import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addGalleryPhoto } from '../../../test/addGalleryPhoto';
import { createFakeApi } from '../../../test/fakeApi';
import { createAwardedNeedDetail } from '../../../test/needFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import { createDispute } from '../../../test/trustFactories';
import { DisputeFormScreen } from './DisputeFormScreen';

const description = 'The new heater leaks.';

function renderForm(need = createAwardedNeedDetail()): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/needs/{id}', need);
  api.on('post', '/photos', { id: 'photo-1' });
  api.on('post', '/needs/{id}/disputes', createDispute());
  return renderScreen(DisputeFormScreen, { name: 'DisputeForm', params: { needId: need.id }, api });
}

async function fillForm(): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name: 'Quality of the work' }));
  await userEvent.paste(screen.getByLabelText('What happened?'), description);
}

it('sends the reason, description and photos', async () => {
  const { api } = await renderForm();
  await fillForm();
  await addGalleryPhoto('Photos (optional)');
  await screen.findByRole('button', { name: 'Remove photo 1' });

  await pressButton('Open the dispute');

  await screen.findByText('The dispute is open.');
  expect(api.getRequests('post', '/needs/{id}/disputes')[0]?.body).toEqual({
    reason: 'quality',
    description,
    photos: ['photo-1'],
  });
});

it('shows the dispute once it is open', async () => {
  const { getCurrentRoute } = await renderForm();
  await fillForm();

  await pressButton('Open the dispute');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Dispute',
      params: { disputeId: 'dispute-1' },
    }),
  );
});

it('requires a reason', async () => {
  await renderForm();

  await pressButton('Open the dispute');

  expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
});

it('keeps the text when the request fails', async () => {
  const { api } = await renderForm();
  api.fail('post', '/needs/{id}/disputes', { status: 500, code: 'internal_error' });
  await fillForm();

  await pressButton('Open the dispute');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(description);
});

it('stays open when the user goes back with unsent text', async () => {
  const { goBack, getCurrentRoute } = await renderForm();
  await fillForm();

  goBack();

  expect(getCurrentRoute()?.name).toBe('DisputeForm');
});

it('explains a need that takes no dispute', async () => {
  await renderForm(createAwardedNeedDetail({ status: 'paid', allowedActions: [] }));

  expect(await screen.findByText('You cannot open a dispute')).toBeOnTheScreen();
});

it('points to the dispute that the other party opened first', async () => {
  const dispute = { id: 'dispute-1', status: 'open' } as const;
  await renderForm(createAwardedNeedDetail({ status: 'disputed', allowedActions: [], dispute }));

  expect(await screen.findByText('A dispute is already open')).toBeOnTheScreen();
});
