import NetInfo from '@react-native-community/netinfo';

import { expoNetwork } from '../expoNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  { name: 'a lost connection', state: { isConnected: false }, expected: false },
  { name: 'an unknown state', state: { isConnected: null }, expected: true },
  {
    name: 'a network without internet access',
    state: { isConnected: true, isInternetReachable: false },
    expected: true,
  },
])('reports $name as $expected', ({ state, expected }) => {
  const listener = jest.fn();
  expoNetwork.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('disables the requests that test internet access', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
