import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { DOUBLE_TAP_TIMEOUT_MS, DoubleTapGuard } from '@/components/_common/DoubleTapGuard';
import { Touchable } from '@/components/_common/Touchable';
import { lightTheme } from '@/context/theme/tokens';

const POINT = { pageX: 100, pageY: 100 };

let onPress;
beforeEach(() => {
  jest.useFakeTimers();
  onPress = jest.fn();
  render(
    <ThemeProvider theme={lightTheme}>
      <DoubleTapGuard>
        <Touchable label='First' onPress={onPress} />
        <Touchable label='Second' onPress={onPress} />
        <Touchable isRepeatable label='Stepper' onPress={onPress} />
      </DoubleTapGuard>
    </ThemeProvider>
  );
});
afterEach(() => jest.useRealTimers());

const pressControl = (label, nativeEvent = POINT) =>
  act(async () => fireEvent.press(screen.getByLabelText(label), { nativeEvent }));

const waitForTimeout = () => act(async () => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));

test.each([
  ['the same control', 'First'],
  ['a control that has replaced the first', 'Second'],
])('a second tap on %s is ignored', async (_name, label) => {
  await pressControl('First');
  await pressControl(label, { pageX: 108, pageY: 94 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['elsewhere', 'Second', { pageX: 100, pageY: 150 }],
  ['on a repeatable control', 'Stepper', POINT],
  ['from a keyboard', 'First', {}],
])('an immediate press %s is accepted', async (_name, label, nativeEvent) => {
  await pressControl(label);
  await pressControl(label, nativeEvent);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap after the timeout is accepted', async () => {
  await pressControl('First');
  await waitForTimeout();
  await pressControl('First');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap after the timeout is ignored while the first action is pending', async () => {
  onPress.mockReturnValue(new Promise(() => undefined));
  fireEvent.press(screen.getByLabelText('First'), { nativeEvent: POINT });
  await waitForTimeout();
  await pressControl('First');
  expect(onPress).toHaveBeenCalledTimes(1);
});
