import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { useAppDispatch } from '@/redux/hooks';
import { hydratePreferences } from '@/redux/preferencesSlice';
import { loadPreferences } from '@/services/preferences/preferences';

/** Loads the stored preferences into the Redux store, and returns true once that is done. */
export function useStoredPreferences(): boolean {
  const { keyValueStore } = useServices();
  const dispatch = useAppDispatch();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadPreferences(keyValueStore).then((preferences) => {
      dispatch(hydratePreferences(preferences));
      setIsLoaded(true);
    });
  }, [dispatch, keyValueStore]);

  return isLoaded;
}
