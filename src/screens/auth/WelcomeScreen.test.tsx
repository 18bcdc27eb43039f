import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { WelcomeScreen } from './WelcomeScreen';

const signedOut = { name: 'Welcome', user: null } as const;

// Synchronous, so that the test's next wait covers every update that the sign-in causes.
function pressSignIn(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Sign in with Google' }));
}

describe('WelcomeScreen', () => {
  it('states the savings claim', async () => {
    await renderScreen(WelcomeScreen, signedOut);
    expect(screen.getByText('Save up to 40%')).toBeOnTheScreen();
  });

  it('switches to Greek', async () => {
    await renderScreen(WelcomeScreen, signedOut);
    await userEvent.press(screen.getByRole('radio', { name: 'Ελληνικά' }));
    expect(await screen.findByRole('button', { name: 'Σύνδεση με Google' })).toBeOnTheScreen();
  });

  it("sends Google's ID token to the server", async () => {
    const api = createFakeApi();
    api.on('post', '/auth/google', { token: 'token', user: createUser() });
    api.on('get', '/me', createUser());
    await renderScreen(WelcomeScreen, { ...signedOut, api });

    pressSignIn();

    await waitFor(() => expect(api.getRequests('get', '/me')).not.toHaveLength(0));
    expect(api.getRequests('post', '/auth/google')[0]?.body).toEqual({
      idToken: 'google-id-token',
    });
  });

  it('shows why sign-in was refused', async () => {
    const api = createFakeApi();
    api.fail('post', '/auth/google', { status: 401, code: 'invalid_id_token' });
    await renderScreen(WelcomeScreen, { ...signedOut, api });

    pressSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Google did not confirm/);
  });

  it('opens the privacy notice before sign-in', async () => {
    const { getCurrentRoute } = await renderScreen(WelcomeScreen, signedOut);
    await userEvent.press(screen.getByRole('link', { name: /Privacy/ }));
    expect(getCurrentRoute()?.name).toBe('Privacy');
  });
});
