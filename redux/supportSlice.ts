import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * - `requested`: the user asked for the Crisis sheet.
 * - `detected`: a crisis check opened it.
 * - `abuse`: the same sheet with abuse lines.
 * - `offer`: the smaller prompt that follows a plain save.
 */
export type SupportSheetKind = 'requested' | 'detected' | 'abuse' | 'offer';

const initialState: { openSheet: SupportSheetKind | null } = { openSheet: null };

export const supportSlice = createSlice({
  name: 'support',
  initialState,
  reducers: {
    openSupportSheet: (_state, action: PayloadAction<SupportSheetKind>) => ({
      openSheet: action.payload,
    }),
    closeSupportSheet: () => initialState,
  },
});

export const { openSupportSheet, closeSupportSheet } = supportSlice.actions;
