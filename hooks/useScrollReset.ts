import { useState } from 'react';

/** Returns a key that remounts the list at its top when `query` changes after a scroll. */
export function useScrollReset(query: string) {
  const [listKey, setListKey] = useState(0);
  const [scrolledQuery, setScrolledQuery] = useState<string | null>(null);
  if (scrolledQuery !== null && scrolledQuery !== query) {
    setScrolledQuery(null);
    setListKey(listKey + 1);
  }
  return { listKey, onScroll: () => setScrolledQuery(query) };
}
