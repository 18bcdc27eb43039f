import { act, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '../../test/connectivity';
import { renderHookWithProviders } from '../../test/renderScreen';
import { ApiError } from '../services/apiError';
import { currentUserKey } from './useCurrentUser';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

const send = jest.fn<Promise<void>, [string, string]>();

function useTestMutation(): WriteMutation<void, string> {
  return useWriteMutation({
    mutationFn: send,
    invalidates: [currentUserKey],
    showsErrorToast: true,
  });
}

async function submit(
  mutation: { current: WriteMutation<void, string> },
  title = 'Boiler',
): Promise<void> {
  await act(() => mutation.current.mutateAsync(title).catch(() => undefined));
}

function countIdempotencyKeys(): number {
  return new Set(send.mock.calls.map(([, idempotencyKey]) => idempotencyKey)).size;
}

beforeEach(() => send.mockResolvedValue());

it('blocks a write while offline, with a message', async () => {
  const { result } = await renderHookWithProviders(useTestMutation, { isOnline: false });
  await submit(result);
  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});

it('does not send a blocked write when the connection returns', async () => {
  const { result, api } = await renderHookWithProviders(useTestMutation, { isOnline: false });
  await submit(result);

  setOnline(true);
  await waitFor(() => expect(api.getRequests('get', '/me')).toHaveLength(1));

  expect(send).not.toHaveBeenCalled();
});

it('sends one idempotency key for a double tap', async () => {
  const { result } = await renderHookWithProviders(useTestMutation);
  await act(() =>
    Promise.all([result.current.mutateAsync('Boiler'), result.current.mutateAsync('Boiler')]),
  );
  expect(countIdempotencyKeys()).toBe(1);
});

it('repeats the idempotency key after a lost response', async () => {
  send.mockRejectedValueOnce(new ApiError({ code: 'network' }));
  const { result } = await renderHookWithProviders(useTestMutation);
  await submit(result);
  await submit(result);
  expect(countIdempotencyKeys()).toBe(1);
});

it('repeats the idempotency key when the form is edited after a lost response', async () => {
  send.mockRejectedValueOnce(new ApiError({ code: 'network' }));
  const { result } = await renderHookWithProviders(useTestMutation);
  await submit(result, 'Boiler');
  await submit(result, 'Roof');
  expect(countIdempotencyKeys()).toBe(1);
});

it('repeats the idempotency key after a refusal that follows a lost response', async () => {
  send.mockRejectedValueOnce(new ApiError({ code: 'network' }));
  send.mockRejectedValueOnce(new ApiError({ code: 'rate_limited', status: 429 }));
  const { result } = await renderHookWithProviders(useTestMutation);
  await submit(result);
  await submit(result);
  await submit(result);
  expect(countIdempotencyKeys()).toBe(1);
});

it('uses a new idempotency key once the server reports the key as used', async () => {
  send.mockRejectedValueOnce(new ApiError({ code: 'idempotency_key_reused', status: 409 }));
  const { result } = await renderHookWithProviders(useTestMutation);
  await submit(result);
  await submit(result);
  expect(countIdempotencyKeys()).toBe(2);
});

it('succeeds when the refetch after the write gets no response', async () => {
  const { result, api } = await renderHookWithProviders(useTestMutation);
  api.on('get', '/me', () => new Promise(() => undefined));
  act(() => result.current.mutate('Boiler'));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
});

it('uses a new idempotency key after a success', async () => {
  const { result } = await renderHookWithProviders(useTestMutation);
  await submit(result);
  await submit(result);
  expect(countIdempotencyKeys()).toBe(2);
});

it('refetches the affected queries after a conflict', async () => {
  send.mockRejectedValueOnce(new ApiError({ code: 'quote_changed', status: 409 }));
  const { result, api } = await renderHookWithProviders(useTestMutation);
  await submit(result);
  expect(api.getRequests('get', '/me')).toHaveLength(2);
});
