import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { loadBook, loadPassageText } from '@/assets/bible';
import type { BookId } from '@/core/bible/books';
import type { VerseReference } from '@/core/bible/reference';
import type { TopicId } from '@/core/bible/topics';
import { loadRelatedPassages } from '@/services/bible/crossReferences';
import { lookUpQuery } from '@/services/bible/lookUpQuery';
import { loadPassagePrompt } from '@/services/bible/passagePrompts';
import { loadTopicPassages } from '@/services/bible/topicPassages';
import { queryKeys } from './queryKeys';

/** The cached value is the book's JSON module itself, so reading its chapters allocates no copy. */
export function useBookText(bookId: BookId) {
  return useQuery({
    queryKey: [...queryKeys.bible, 'book', bookId],
    queryFn: () => loadBook(bookId),
  });
}

export function usePassageText(reference: string) {
  return useQuery({
    queryKey: [...queryKeys.bible, 'passage', reference],
    queryFn: () => loadPassageText(reference),
  });
}

export function useBibleLookup(query: string) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.bible, 'lookup', query],
    queryFn: ({ pageParam, signal }) => lookUpQuery(query, { offset: pageParam, signal }),
    initialPageParam: 0,
    getNextPageParam: (result) => (result.kind === 'words' ? result.page.nextOffset : null),
    placeholderData: keepPreviousData,
    // Each keystroke creates a query.
    gcTime: 0,
  });
}

export function useRelatedPassages(source: VerseReference) {
  return useQuery({
    queryKey: [...queryKeys.bible, 'related', source],
    queryFn: () => loadRelatedPassages(source),
  });
}

export function usePassagePrompt({ bookId, chapter, verse }: VerseReference) {
  return useQuery({
    queryKey: [...queryKeys.bible, 'prompt', bookId, chapter, verse],
    queryFn: () => loadPassagePrompt(bookId, chapter, verse),
  });
}

export function useTopicPassages(topicId: TopicId) {
  return useQuery({
    queryKey: [...queryKeys.bible, 'topic', topicId],
    queryFn: () => loadTopicPassages(topicId),
  });
}
