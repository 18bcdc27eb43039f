import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { OnboardingScreen } from './OnboardingScreen';

async function submitDetails(api: FakeApi, phone: string): Promise<void> {
  const user = createUser({ displayName: null, phone: null });
  await renderScreen(OnboardingScreen, { name: 'Onboarding', api, user });
  await userEvent.paste(screen.getByLabelText('Full name'), 'Eleni Markou');
  await userEvent.paste(screen.getByLabelText('Phone'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Get started' }));
}

describe('OnboardingScreen', () => {
  it.each([
    ['6912345678', '+306912345678'],
    ['691 234 5678', '+306912345678'],
    ['+30 691 234 5678', '+306912345678'],
    ['0030 6912345678', '+306912345678'],
    ['210-1234567', '+302101234567'],
  ])('saves %s as %s', async (phone, expectedPhone) => {
    const api = createFakeApi();
    api.on('patch', '/me', createUser());

    await submitDetails(api, phone);

    await waitFor(() =>
      expect(api.getRequests('patch', '/me')[0]?.body).toEqual({
        displayName: 'Eleni Markou',
        phone: expectedPhone,
      }),
    );
  });

  it.each(['691234567', '+44 7400 123456', '69123456789'])(
    'asks for a Greek number in place of %s',
    async (phone) => {
      await submitDetails(createFakeApi(), phone);
      expect(await screen.findByRole('alert')).toHaveTextContent(/Greek phone number/);
    },
  );

  it('keeps what was typed when the save fails', async () => {
    const api = createFakeApi();
    api.fail('patch', '/me', { status: 500, code: 'internal_error' });

    await submitDetails(api, '6912345678');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('691 234 5678');
  });
});
