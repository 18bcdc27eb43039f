import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { EditAccountScreen } from './EditAccountScreen';

describe('EditAccountScreen', () => {
  it('shows the saved phone in national form', async () => {
    await renderScreen(EditAccountScreen, { name: 'EditAccount' });
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('691 234 5678');
  });

  it('goes back after saving', async () => {
    const api = createFakeApi();
    api.on('patch', '/me', createUser({ displayName: 'Eleni Pappa' }));
    const { getCurrentRoute } = await renderScreen(EditAccountScreen, { name: 'EditAccount', api });

    await userEvent.paste(screen.getByLabelText('Full name'), 'Eleni Pappa');
    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  });

  it('asks before discarding a change', async () => {
    const { goBack } = await renderScreen(EditAccountScreen, { name: 'EditAccount' });
    await userEvent.paste(screen.getByLabelText('Full name'), 'Eleni Pappa');

    goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
