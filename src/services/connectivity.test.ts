import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const removeNetworkListener = jest.fn();
const removeAppStateListener = jest.fn();

function subscribe() {
  jest.mocked(NetInfo.addEventListener).mockReturnValue(removeNetworkListener);
  jest.mocked(AppState.addEventListener).mockReturnValue({ remove: removeAppStateListener });
  const onChange = jest.fn();
  const unsubscribe = connectivity.subscribe(onChange);
  const [networkListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  // With the reachability check off, iOS always reports isInternetReachable as false.
  const emitNetworkState = (isConnected: boolean | null) => {
    const state = { isConnected, isInternetReachable: false } as NetInfoState;
    networkListener(state);
    return state;
  };
  return { onChange, unsubscribe, emitNetworkState, emitAppState };
}

it('turns off the reachability requests once, however many subscribe', () => {
  subscribe();
  subscribe();

  const { calls } = jest.mocked(NetInfo.configure).mock;
  expect(calls.map(([options]) => options.reachabilityShouldRun?.())).toEqual([false]);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, expectedIsOnline) => {
  const { onChange, emitNetworkState } = subscribe();

  emitNetworkState(isConnected);

  expect(onChange.mock.calls).toEqual([[expectedIsOnline]]);
});

it('does not repeat an unchanged state', () => {
  const { onChange, emitNetworkState } = subscribe();

  [true, true, false, false, true].forEach(emitNetworkState);

  expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});

it('reports on resume a change that happened in the background', () => {
  const { onChange, emitNetworkState, emitAppState } = subscribe();
  emitNetworkState(true);
  jest.mocked(NetInfo.refresh).mockImplementation(async () => emitNetworkState(false));

  emitAppState('active');

  expect(onChange).toHaveBeenLastCalledWith(false);
});

it('removes both listeners on unsubscribe', () => {
  subscribe().unsubscribe();

  expect(removeNetworkListener).toHaveBeenCalledTimes(1);
  expect(removeAppStateListener).toHaveBeenCalledTimes(1);
});
