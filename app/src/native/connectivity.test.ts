import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

function emitState(isConnected: boolean | null) {
  jest
    .mocked(addEventListener)
    .mock.lastCall![0]({ isConnected, isInternetReachable: false } as NetInfoState);
}

test('the reachability probe is disabled', () => {
  createConnectivity();
  expect(jest.mocked(configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s without internet access is reported as %s', (isConnected, expected) => {
  const connectivity = createConnectivity();
  emitState(isConnected);
  expect(connectivity.isConnected()).toBe(expected);
});

test('a listener is called only when the state changes', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  [true, false, false, true].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
