import { loadPassageVerses } from '@/assets/bible';
import type { BookId } from '@/core/bible/books';
import { formatReference, type PassageReference } from '@/core/bible/reference';
import { describeReferenceProblem, type ProblemDescription } from './describeReferenceProblem';
import { resolveTypedReference } from './resolveTypedReference';
import { searchBible, type SearchOptions, type SearchPage } from './search/searchBible';

const PREVIEW_VERSE_COUNT = 6;

export type PassagePreview = { reference: string; text: string };

export type LookupResult =
  | { kind: 'passages'; passages: PassagePreview[] }
  /** `bookId` is set when the query is also the name of a book. */
  | { kind: 'words'; query: string; bookId: BookId | null; page: SearchPage }
  | { kind: 'problem'; problem: ProblemDescription }
  | { kind: 'tooLong' | 'cancelled' };

async function loadPassagePreview(passage: PassageReference): Promise<PassagePreview> {
  const verses = (await loadPassageVerses(passage)).slice(0, PREVIEW_VERSE_COUNT);
  return { reference: formatReference(passage), text: verses.map(({ text }) => text).join(' ') };
}

/** Interprets `query` as a reference if it is one, and as a word search otherwise. */
export async function lookUpQuery(query: string, options?: SearchOptions): Promise<LookupResult> {
  const resolved = await resolveTypedReference(query);
  if (resolved.kind === 'passage') {
    const passages = await Promise.all(resolved.passages.map(loadPassagePreview));
    return { kind: 'passages', passages };
  }
  if (resolved.kind !== 'book' && resolved.kind !== 'notReference') {
    return { kind: 'problem', problem: describeReferenceProblem(resolved) };
  }

  const page = await searchBible(query, options);
  if (page.status !== 'ready') return { kind: page.status };
  return { kind: 'words', query, bookId: resolved.kind === 'book' ? resolved.bookId : null, page };
}
