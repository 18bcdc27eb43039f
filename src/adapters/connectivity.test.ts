import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeConnectivity, probeTimeoutMs, type Connectivity } from './connectivity';

const healthUrl = 'https://api.timio.test/health';
const listener = jest.fn();
const fetchHealth = jest.fn<Promise<Partial<Response>>, [string, RequestInit]>();
let connectivity: Connectivity;
let unsubscribe: () => void;

async function emitState(state: Partial<NetInfoState>): Promise<void> {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

function waitForAbort(_url: string, { signal }: RequestInit): Promise<never> {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = fetchHealth.mockResolvedValue({ ok: true }) as typeof fetch;
  connectivity = createNativeConnectivity();
  unsubscribe = connectivity.subscribe(healthUrl, listener);
});

afterEach(() => jest.useRealTimers());

it('probes our own server', async () => {
  await emitState({ isConnected: true });
  expect(fetchHealth).toHaveBeenCalledWith(healthUrl, expect.anything());
});

it('is online when the server answers, although Android reports no internet', async () => {
  await emitState({ isConnected: true, isInternetReachable: false });
  expect(listener.mock.calls).toEqual([[true]]);
});

it('is offline when the server fails, although Android reports internet', async () => {
  fetchHealth.mockResolvedValue({ ok: false });
  await emitState({ isConnected: true, isInternetReachable: true });
  expect(listener.mock.calls).toEqual([[false]]);
});

it('is offline without a connection', async () => {
  await emitState({ isConnected: false });
  expect(listener.mock.calls).toEqual([[false]]);
});

it('is offline when the probe times out', async () => {
  fetchHealth.mockImplementation(waitForAbort);
  await emitState({ isConnected: true });
  await jest.advanceTimersByTimeAsync(probeTimeoutMs);
  expect(listener.mock.calls).toEqual([[false]]);
});

it('probes again until the server is back', async () => {
  fetchHealth.mockRejectedValueOnce(new Error('Network request failed'));
  await emitState({ isConnected: true });
  await jest.runOnlyPendingTimersAsync();
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('ignores a probe that a change of network replaced', async () => {
  fetchHealth.mockImplementationOnce(waitForAbort);
  await emitState({ isConnected: true });
  await emitState({ isConnected: true });
  expect(listener.mock.calls).toEqual([[true]]);
});

it('probes at once on refresh', async () => {
  connectivity.refresh();
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenCalledWith(true);
});

it('lets a running probe finish on refresh', async () => {
  fetchHealth.mockImplementation(waitForAbort);
  await emitState({ isConnected: true });
  connectivity.refresh();
  expect(fetchHealth).toHaveBeenCalledTimes(1);
});

it('stops probing after it is unsubscribed', async () => {
  await emitState({ isConnected: true });
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
