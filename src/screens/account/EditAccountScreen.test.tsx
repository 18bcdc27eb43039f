import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { createOwnProviderProfile } from '../../../test/providerFactories';
import { renderScreen } from '../../../test/renderScreen';
import type { OwnProviderProfile } from '../../hooks/useProviderProfile';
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

describe("a provider's name", () => {
  const user = createUser({ displayName: 'Nikos Pappas', isProvider: true });
  const lockHint = /^It must match the ID/;

  async function renderAsProvider(
    profile: OwnProviderProfile | Promise<OwnProviderProfile>,
  ): Promise<FakeApi> {
    const api = createFakeApi();
    api.on('get', '/me/provider-profile', () => profile);
    api.on('patch', '/me', user);
    await renderScreen(EditAccountScreen, { name: 'EditAccount', api, user });
    return api;
  }

  it.each(['pending', 'verified'] as const)('is read-only while %s', async (verification) => {
    await renderAsProvider(createOwnProviderProfile({ verification }));

    await screen.findByText(lockHint);

    expect(screen.getByText('Nikos Pappas')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Full name')).not.toBeOnTheScreen();
  });

  it('can be changed after a rejection', async () => {
    let resolveProfile: (profile: OwnProviderProfile) => void = () => undefined;
    const api = await renderAsProvider(new Promise((resolve) => (resolveProfile = resolve)));
    await act(async () => resolveProfile(createOwnProviderProfile({ verification: 'rejected' })));

    await userEvent.paste(screen.getByLabelText('Full name'), 'Giorgos Manas');
    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('patch', '/me')[0]?.body.displayName).toBe('Giorgos Manas'),
    );
  });

  it('is restored if it was edited before the status loaded', async () => {
    let resolveProfile: (profile: OwnProviderProfile) => void = () => undefined;
    const api = await renderAsProvider(new Promise((resolve) => (resolveProfile = resolve)));
    await userEvent.paste(screen.getByLabelText('Full name'), 'Giorgos Manas');

    resolveProfile(createOwnProviderProfile({ verification: 'verified' }));
    await screen.findByText(lockHint);
    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('patch', '/me')[0]?.body.displayName).toBe('Nikos Pappas'),
    );
  });

  it("explains the server's refusal", async () => {
    const api = await renderAsProvider(createOwnProviderProfile({ verification: 'none' }));
    api.fail('patch', '/me', { status: 409, code: 'name_locked' });

    await userEvent.paste(screen.getByLabelText('Full name'), 'Giorgos Manas');
    await pressButton('Save');

    expect(await screen.findByText(/^Your name must match the ID/)).toBeOnTheScreen();
  });
});
