import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasDelayElapsed, type ClockReading } from '@/core/lock/lockDelay';

// System UI that the app opened can send it to the background. That absence is excused only
// briefly, because the user can leave for the home screen from there.
const SYSTEM_UI_MIN_DELAY_MS = 60_000;

type LockState = {
  /** Has an effect only while the account's `lockEnabled` is true. */
  isLocked: boolean;
  isCovered: boolean;
  /** Rises each time the lock screen should prompt without a tap. */
  promptRequestCount: number;
  openSystemUiCount: number;
  absence: { start: ClockReading; isForSystemUi: boolean } | null;
};

// Nothing here is persisted, so every launch starts locked.
const initialState: LockState = {
  isLocked: true,
  isCovered: false,
  promptRequestCount: 0,
  openSystemUiCount: 0,
  absence: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    becomeInactive(state) {
      state.isCovered = true;
    },
    enterBackground(state, { payload: clock }: PayloadAction<ClockReading>) {
      state.isCovered = true;
      state.absence ??= { start: clock, isForSystemUi: state.openSystemUiCount > 0 };
    },
    becomeActive(state, { payload }: PayloadAction<{ clock: ClockReading; delayMs: number }>) {
      const { absence } = state;
      state.isCovered = false;
      state.absence = null;
      if (!absence) return;

      const delayMs = Math.max(payload.delayMs, absence.isForSystemUi ? SYSTEM_UI_MIN_DELAY_MS : 0);
      if (hasDelayElapsed(absence.start, payload.clock, delayMs)) state.isLocked = true;
      // Prompting on the return from a cancelled prompt would loop.
      if (!absence.isForSystemUi) state.promptRequestCount += 1;
    },
    unlock(state, { payload: clock }: PayloadAction<ClockReading>) {
      state.isLocked = false;
      // The prompt's result can arrive before the app is active again.
      if (state.absence) state.absence = { start: clock, isForSystemUi: true };
    },
    resetLock: () => initialState,
    openSystemUi(state) {
      state.openSystemUiCount += 1;
    },
    closeSystemUi(state) {
      state.openSystemUiCount -= 1;
    },
  },
});

export const lockActions = lockSlice.actions;
