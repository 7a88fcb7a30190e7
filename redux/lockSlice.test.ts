import fc from 'fast-check';
import { lockActions, lockSlice } from './lockSlice';

const { becomeActive, becomeInactive, closeSystemUi, enterBackground, openSystemUi, unlock } =
  lockActions;

const createClock = (wallSec, monotonicSec = wallSec) => ({
  wall: wallSec * 1000,
  monotonic: monotonicSec * 1000,
});
const resumeAt = (clock, delaySec) => becomeActive({ clock, delayMs: delaySec * 1000 });
const reduceActions = (...actions) =>
  actions.reduce(lockSlice.reducer, lockSlice.getInitialState());

const START = createClock(0);

test.each([
  ['after 59 s', createClock(59), false],
  ['after 60 s', createClock(60), true],
  ['with the wall clock set back', createClock(-60, 5), true],
  ['with the wall clock slowed', createClock(30, 120), true],
  ['after the device slept', createClock(120, 5), true],
])('with a delay of 60 s, resuming %s', (_name, clock, expectedIsLocked) => {
  expect(reduceActions(unlock(START), enterBackground(START), resumeAt(clock, 60)).isLocked).toBe(
    expectedIsLocked
  );
});

test('no wall clock value avoids the lock once the delay has passed', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom(0, 60, 300),
      fc.nat(),
      (wallSec, delaySec, extraSec) => {
        const resume = resumeAt(createClock(wallSec, delaySec + extraSec), delaySec);
        expect(reduceActions(unlock(START), enterBackground(START), resume).isLocked).toBe(true);
      }
    )
  );
});

test('a short absence does not clear a lock that is showing', () => {
  expect(reduceActions(enterBackground(START), resumeAt(createClock(1), 300)).isLocked).toBe(true);
});

test('becoming inactive covers the app at once', () => {
  expect(reduceActions(unlock(START), becomeInactive()).isCovered).toBe(true);
});

describe.each([
  ['inactive', becomeInactive()],
  ['background', enterBackground(START)],
])('a prompt that makes the app %s', (_name, leave) => {
  const resume = resumeAt(createClock(2), 0);

  test('ends unlocked without a new prompt if its result comes first', () => {
    const state = reduceActions(
      openSystemUi(),
      leave,
      closeSystemUi(),
      unlock(createClock(1)),
      resume
    );
    expect(state).toMatchObject({ isLocked: false, promptRequestCount: 0 });
  });

  test('ends unlocked without a new prompt if its result comes last', () => {
    const state = reduceActions(
      openSystemUi(),
      leave,
      resume,
      closeSystemUi(),
      unlock(createClock(3))
    );
    expect(state).toMatchObject({ isLocked: false, promptRequestCount: 0 });
  });

  test('is not repeated after being cancelled', () => {
    const state = reduceActions(openSystemUi(), leave, closeSystemUi(), resume);
    expect(state).toMatchObject({ isLocked: true, promptRequestCount: 0 });
  });
});

test('a long absence locks even if it began in a system sheet', () => {
  const state = reduceActions(
    unlock(START),
    openSystemUi(),
    enterBackground(START),
    resumeAt(createClock(600), 0)
  );
  expect(state.isLocked).toBe(true);
});
