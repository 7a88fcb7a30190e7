import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { updatePreferences } from '@/redux/preferencesSlice';
import type { Preferences } from '@/services/preferences/preferences';

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.preferences[name]);
  function setValue(nextValue: Preferences[Name]) {
    dispatch(updatePreferences({ [name]: nextValue }));
  }
  return [value, setValue] as const;
}
