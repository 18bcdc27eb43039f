import { MutationObserver } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs no timer for a pending write whose screen has unmounted', async () => {
  const observer = new MutationObserver(createQueryClient(), {
    mutationFn: () => new Promise(() => undefined),
  });
  const unsubscribe = observer.subscribe(jest.fn());
  void observer.mutate();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(100);

  expect(jest.getTimerCount()).toBe(0);
});
