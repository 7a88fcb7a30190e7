import { useEffect } from 'react';
import { parseTypedReference } from '@/services/bible/parseTypedReference';
import { loadSearchIndex } from '@/services/bible/search/loadSearchIndex';

/** Loads the reference parser, and builds the search index in time slices while `isEnabled`. */
export function useSearchIndexWarmUp(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    // The next search repeats a failed load and shows its error.
    void Promise.allSettled([parseTypedReference('John 3:16'), loadSearchIndex(controller.signal)]);
    return () => controller.abort();
  }, [isEnabled]);
}
