import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';
import type { VerseBounds } from '@/core/bible/readerGeometry';

/** The lines kept visible above the start verse. They also absorb the error of prose bounds. */
const CONTEXT_LINE_COUNT = 2;

type ChapterScrollOptions = {
  /** Null while a mounted row is not yet measured. */
  verseBounds: VerseBounds[] | null;
  startVerse: number;
  selectedVerse: number | null;
  lineHeight: number;
  viewportHeight: number;
  onTopVerseChange: (verse: number) => void;
};

/** Scrolls to `startVerse` once, keeps `selectedVerse` in view, and reports the top verse. */
export function useChapterScroll(options: ChapterScrollOptions) {
  const { verseBounds, startVerse, selectedVerse, lineHeight, viewportHeight } = options;
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const contextHeight = CONTEXT_LINE_COUNT * lineHeight;

  const [initialOffset, setInitialOffset] = useState(startVerse === 1 ? 0 : null);
  if (initialOffset === null && verseBounds) {
    const top = verseBounds.find(({ verse }) => verse >= startVerse)?.top ?? 0;
    setInitialOffset(Math.max(top - contextHeight, 0));
  }
  useLayoutEffect(() => {
    if (initialOffset) scrollRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  const revealSelectedVerse = useEffectEvent(() => {
    const bounds = verseBounds?.find(({ verse }) => verse === selectedVerse);
    if (!bounds) return;
    const offset = Math.min(bounds.top, bounds.bottom + lineHeight - viewportHeight);
    if (offset > scrollOffset.current) scrollRef.current?.scrollTo({ y: offset });
  });
  // The verse panel reduces `viewportHeight` after the selection changes.
  useEffect(() => revealSelectedVerse(), [selectedVerse, viewportHeight]);

  function trackScroll({ contentOffset }: NativeScrollEvent) {
    scrollOffset.current = contentOffset.y;
    const readingLineOffset = contentOffset.y + contextHeight + lineHeight / 2;
    const bounds = verseBounds?.find(({ bottom }) => bottom > readingLineOffset);
    if (bounds) options.onTopVerseChange(bounds.verse);
  }

  return { scrollRef, isPositioned: initialOffset !== null, trackScroll };
}
