import { useQueryClient } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { renderWithProviders } from '../../test/renderScreen';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { ApiError } from '../services/apiError';
import { PagedList } from './PagedList';
import { Text } from './Text';

type FetchPage = (cursor?: string) => Promise<{ items: string[]; nextCursor: string | null }>;

const firstPage = { items: ['First'], nextCursor: 'next' };
const lastPage = { items: ['Second'], nextCursor: null };

function NameList({ fetchPage }: { fetchPage: FetchPage }): ReactElement {
  const query = usePagedQuery({ queryKey: ['names'], fetchPage });
  return (
    <PagedList
      query={query}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>Empty</Text>}
    />
  );
}

/** Opens with an outdated first page in the cache, as after a restart. */
function CachedNameList({ fetchPage }: { fetchPage: FetchPage }): ReactElement {
  const queryClient = useQueryClient();
  const pages = [{ ...firstPage, items: ['Outdated'] }];
  useState(() =>
    queryClient.setQueryData(['names'], { pages, pageParams: [null] }, { updatedAt: 1 }),
  );
  return <NameList fetchPage={fetchPage} />;
}

describe('PagedList', () => {
  it('shows the empty state for an empty first page', async () => {
    await renderWithProviders(
      <NameList fetchPage={async () => ({ items: [], nextCursor: null })} />,
    );
    expect(await screen.findByText('Empty')).toBeOnTheScreen();
  });

  it('loads the next page when the end is in view', async () => {
    await renderWithProviders(
      <NameList fetchPage={async (cursor) => (cursor ? lastPage : firstPage)} />,
    );
    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  it('finishes a refetch before it loads the next page', async () => {
    const fetchPage: FetchPage = (cursor) =>
      new Promise((resolve) => setTimeout(() => resolve(cursor ? lastPage : firstPage)));

    await renderWithProviders(<CachedNameList fetchPage={fetchPage} />);

    await screen.findByText('Second');
    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('loads a failed next page on Retry', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce(firstPage)
      .mockRejectedValueOnce(new ApiError({ status: 429, code: 'rate_limited' }))
      .mockResolvedValueOnce(lastPage);
    await renderWithProviders(<NameList fetchPage={fetchPage} />);

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });
});
