import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetworkMonitor } from '@/device/network';
import { flushPromises } from './support/flushPromises';

// The library's JavaScript is real. These states are what its native module reports.
const WIFI_STATE = { type: 'wifi', isConnected: true, details: {} };
const OFFLINE_STATE = { type: 'none', isConnected: false, details: {} };
const UNKNOWN_STATE = { type: 'unknown', isConnected: false, details: {} };

const nativeModule = NativeModules.RNCNetInfo;
global.fetch = jest.fn();

const emitState = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

async function startMonitor(initialState) {
  nativeModule.getCurrentState.mockResolvedValue(initialState);
  const monitor = createNetworkMonitor();
  await flushPromises();
  return monitor;
}

test.each([
  [WIFI_STATE, true],
  [OFFLINE_STATE, false],
  [UNKNOWN_STATE, true],
])('for the state %j, isOnline is %s', async (state, expected) => {
  expect((await startMonitor(state)).isOnline()).toBe(expected);
});

test('a listener sees the new state when the connection drops', async () => {
  const monitor = await startMonitor(WIFI_STATE);
  const listener = jest.fn(monitor.isOnline);
  monitor.subscribe(listener);
  emitState(OFFLINE_STATE);
  expect(listener).toHaveLastReturnedWith(false);
});

test('a removed listener is not called', async () => {
  const monitor = await startMonitor(WIFI_STATE);
  const listener = jest.fn();
  const unsubscribe = monitor.subscribe(listener);
  unsubscribe();
  emitState(OFFLINE_STATE);
  expect(listener).not.toHaveBeenCalled();
});

test('a change in the background is read when the app becomes active', async () => {
  const monitor = await startMonitor(OFFLINE_STATE);
  nativeModule.getCurrentState.mockResolvedValue(WIFI_STATE);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await flushPromises();
  expect(monitor.isOnline()).toBe(true);
});

test('no reachability request is sent', async () => {
  await startMonitor(WIFI_STATE);
  expect(fetch).not.toHaveBeenCalled();
});
