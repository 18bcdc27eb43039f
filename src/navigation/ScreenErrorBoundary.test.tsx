import { screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { renderWithProviders } from '../../test/renderScreen';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const getContent = jest.fn<string, []>();

function Content(): ReactElement {
  return <Text>{getContent()}</Text>;
}

it('renders a crashed screen again on request', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  getContent.mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderWithProviders(
    <ScreenErrorBoundary>
      <Content />
    </ScreenErrorBoundary>,
  );

  getContent.mockReturnValue('Recovered');
  await userEvent.press(screen.getByRole('button', { name: /try again|retry/i }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
