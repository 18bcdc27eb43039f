import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { AttributionsScreen } from './AttributionsScreen';
import { HelpScreen } from './HelpScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { TermsScreen } from './TermsScreen';

describe('help and legal screens', () => {
  it('explains how quotes are ordered', async () => {
    await renderScreen(HelpScreen);
    await pressButton('How quotes are ordered');
    expect(screen.getByText(/^By price, lowest first/)).toBeOnTheScreen();
  });

  it('tells screen readers that a section is expanded', async () => {
    await renderScreen(PrivacyScreen);
    await pressButton('Your rights');
    expect(screen.getByRole('button', { name: 'Your rights' })).toBeExpanded();
  });

  it.each([PrivacyScreen, TermsScreen])(
    'names the operator on %p when signed out',
    async (LegalScreen) => {
      await renderScreen(LegalScreen, { user: null });
      expect(await screen.findByText(/operated by Timio Test Operator/)).toBeOnTheScreen();
    },
  );

  it('gives the address when no email app opens', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no handler for mailto'));
    await renderScreen(HelpScreen);

    await pressButton('Email support');

    expect(await screen.findByRole('alert')).toHaveTextContent(/support@example.com/);
  });

  it('credits OpenStreetMap', async () => {
    await renderScreen(AttributionsScreen);
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });
});
