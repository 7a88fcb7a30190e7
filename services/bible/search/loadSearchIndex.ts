import { loadBook } from '@/assets/bible';
import { BOOKS } from '@/core/bible/books';
import type { ChapterText } from '@/core/bible/bookText';

import { SearchIndex } from './SearchIndex';

const SLICE_DURATION_MS = 12;

const index = new SearchIndex();
const indexedChapters = new Set<ChapterText>();
let isComplete = false;

/** Returns a function that yields to the event loop once the current time slice is used up. */
function createTimeSlicer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}

/**
 * Builds the index in short time slices, and returns null if `signal` aborts first. Progress is
 * shared, so a later or concurrent call continues the work. Call it early to speed up a search.
 */
export async function loadSearchIndex(signal?: AbortSignal): Promise<SearchIndex | null> {
  if (signal?.aborted) return null;
  if (isComplete) return index;

  const yieldWhenDue = createTimeSlicer();
  const { default: prominence } = await import('@/assets/bible/prominence.generated.json');
  for (const { id } of BOOKS) {
    await yieldWhenDue();
    const { chapters } = await loadBook(id);
    for (const [chapterIndex, chapter] of chapters.entries()) {
      await yieldWhenDue();
      if (signal?.aborted) return null;
      if (indexedChapters.has(chapter)) continue;
      index.addChapter(id, chapterIndex + 1, chapter, prominence[id][chapterIndex] ?? '');
      indexedChapters.add(chapter);
    }
  }
  isComplete = true;
  return index;
}
