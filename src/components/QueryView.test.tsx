import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders, type RenderOptions } from '../../test/renderScreen';
import { ApiError } from '../services/apiError';
import type { QueryState } from './QueryFallback';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { Text } from './Text';

const serverError = new ApiError({ status: 500, code: 'internal_error' });

async function renderQuery(
  state: Partial<QueryState> & { data?: string },
  options?: RenderOptions,
): Promise<void> {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle' as const,
    refetch: jest.fn(),
    ...state,
  };
  await renderWithProviders(
    <Screen header={null}>
      <QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>
    </Screen>,
    options,
  );
}

describe('QueryView', () => {
  it('shows a skeleton while loading', async () => {
    await renderQuery({ fetchStatus: 'fetching' });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('refetches on Retry', async () => {
    const refetch = jest.fn();
    await renderQuery({ error: serverError, refetch });
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data when a refetch fails', async () => {
    await renderQuery({ data: 'Cached', error: serverError });
    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  it('replaces cached data after a 404', async () => {
    await renderQuery({ data: 'Cached', error: new ApiError({ status: 404, code: 'not_found' }) });
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('explains a missing cache while offline', async () => {
    await renderQuery({ fetchStatus: 'paused' }, { isOnline: false });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('shows the offline banner above cached data', async () => {
    await renderQuery({ data: 'Cached' }, { isOnline: false });
    expect(screen.getByRole('status')).toHaveTextContent(/Offline/);
  });
});
