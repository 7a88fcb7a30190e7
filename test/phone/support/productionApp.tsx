import './mockNativeModules';
import '@/index';
import { recordError } from '@react-native-firebase/crashlytics';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { format } from 'node:util';
import { AppState, DeviceEventEmitter } from 'react-native';

const FLUSH_STEP_COUNT = 10;
const FLUSH_STEP_MS = 50;

// With a cold cache, the test that first loads a lazy module also waits for Babel.
jest.setTimeout(300_000);

const [RootComponent] = registerRootComponent.mock.lastCall;

/** Makes a console error, a console warning or a crash report fail the test that caused it. */
export function setUpProductionApp() {
  const consoleMessages = [];
  const recordMessage = (...args) => consoleMessages.push(format(...args));

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'error').mockImplementation(recordMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordMessage);
    recordError.mockClear();
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`AppState.${type}`, listener)
    );
  });

  afterEach(async () => {
    await cleanupAsync();
    jest.clearAllTimers();
    expect(consoleMessages.splice(0)).toEqual([]);
    expect(recordError).not.toHaveBeenCalled();
  });
}

/** Takes several steps, because each render can start a query that causes another render. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
  expect(findBareText([screen.toJSON()].flat())).toEqual([]);
}

/** React Native reports text outside <Text> as an error, but the test renderer accepts it. */
function findBareText(nodes) {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : findBareText(node.children ?? []);
  });
}

/** Mounts the component that index.ts registers, after unmounting any earlier launch. */
export async function launchApp() {
  await cleanupAsync();
  render(<RootComponent />);
  await flushUpdates();
}

export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

export async function emitDeviceEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await flushUpdates();
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await emitDeviceEvent('AppState.change', appState);
}

export async function typeNewEntry(text) {
  await pressControl('New');
  fireEvent.changeText(screen.getByLabelText('Your entry'), text);
  await flushUpdates();
}
