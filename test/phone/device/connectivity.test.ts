import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { connectivity } from '../../../app/src/device/native/connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.useFakeTimers();

const getFirstOnlineState = () => new Promise(connectivity.onOnlineChange);

test('reports the initial network state', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  expect(await getFirstOnlineState()).toBe(false);
});

test('treats an unknown network state as online', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));
  expect(await getFirstOnlineState()).toBe(true);
});

test('a late initial state does not override a newer event', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  connectivity.onOnlineChange(listener);
  addNetworkStateListener.mock.calls[0][0]({ isConnected: true });
  await jest.runAllTimersAsync();
  expect(listener.mock.calls).toEqual([[true]]);
});

test.each([
  ['active', true],
  ['background', false],
])('reports the app state %s as foreground: %s', (state, expected) => {
  const listener = jest.fn();
  connectivity.onForegroundChange(listener);
  AppState.addEventListener.mock.calls[0][1](state);
  expect(listener).toHaveBeenCalledWith(expected);
});
