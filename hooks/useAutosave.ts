import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { createAutosave, type Autosave } from '@/services/autosave';

/** Also flushes on unmount and on leaving the foreground. `writeValue` must be a stable function. */
export function useAutosave<Value>(writeValue: (value: Value) => void): Autosave<Value> {
  const autosave = useMemo(() => createAutosave(writeValue), [writeValue]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', autosave.flush);
    return () => {
      subscription.remove();
      autosave.flush();
    };
  }, [autosave]);

  return autosave;
}
