import { useEffect } from 'react';
import { loadSearchIndex } from '@/services/bible/search/loadSearchIndex';

/** Builds the search index in time slices while `isEnabled` is true. */
export function useSearchIndexWarmUp(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    // The next search repeats a failed load and shows its error.
    loadSearchIndex(controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [isEnabled]);
}
