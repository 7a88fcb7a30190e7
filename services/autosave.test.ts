import { AUTOSAVE_INTERVAL_MS, createAutosave } from './autosave';

jest.useFakeTimers();

test('continuous typing is written within the interval', () => {
  const writeValue = jest.fn();
  const autosave = createAutosave(writeValue);
  for (const value of ['a', 'ab', 'abc', 'abcd']) {
    autosave.schedule(value);
    jest.advanceTimersByTime(AUTOSAVE_INTERVAL_MS / 4);
  }
  expect(writeValue.mock.calls).toEqual([['abcd']]);
});

test('a flushed value is written once', () => {
  const writeValue = jest.fn();
  const autosave = createAutosave(writeValue);
  autosave.schedule('a');
  autosave.flush();
  jest.runAllTimers();
  expect(writeValue.mock.calls).toEqual([['a']]);
});

test('a cancelled value is not written', () => {
  const writeValue = jest.fn();
  const autosave = createAutosave(writeValue);
  autosave.schedule('a');
  autosave.cancel();
  jest.runAllTimers();
  expect(writeValue).not.toHaveBeenCalled();
});
