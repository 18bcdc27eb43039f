import NetInfo from '@react-native-community/netinfo';

import { nativeConnectivity } from './connectivity';

const healthUrl = 'https://api.timio.test/health';
const listener = jest.fn();

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null): void {
  (NetInfo.addEventListener as jest.Mock).mock.calls[0][0]({ isConnected, isInternetReachable });
}

beforeEach(() => void nativeConnectivity.subscribe(healthUrl, listener));

it('probes our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: healthUrl, useNativeReachability: false }),
  );
});

it('is online when the server answers', () => {
  emitState(true, true);
  expect(listener).toHaveBeenCalledWith(true);
});

it('is offline when the server does not answer', () => {
  emitState(true, false);
  expect(listener).toHaveBeenCalledWith(false);
});

it('is offline without a connection', () => {
  emitState(false, null);
  expect(listener).toHaveBeenCalledWith(false);
});

it('reports nothing while the probe runs', () => {
  emitState(true, null);
  expect(listener).not.toHaveBeenCalled();
});
