import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import type { ChapterReference } from '@/core/bible/chapters';
import { listNoteDrafts, writeNoteDraft, type NoteTarget } from '@/services/bible/noteDrafts';
import {
  deleteNote,
  getNoteContent,
  listChapterNotes,
  listNotes,
  saveNote,
} from '@/services/bible/noteStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

const DRAFTS_KEY = [...queryKeys.verseNotes, 'drafts'];

export function useNoteList() {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...queryKeys.verseNotes, 'list'],
    queryFn: ({ pageParam }) => listNotes(database, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
  });
}

export function useChapterNotes({ bookId, chapter }: ChapterReference) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.verseNotes, 'chapter', bookId, chapter],
    queryFn: () => listChapterNotes(database, { bookId, chapter }),
    // Otherwise the cache would grow with each chapter read.
    gcTime: 0,
  });
}

export function useNoteDrafts() {
  const database = useDatabase();
  return useQuery({ queryKey: DRAFTS_KEY, queryFn: () => listNoteDrafts(database) });
}

export function useNoteContent(target: NoteTarget) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...DRAFTS_KEY, target],
    queryFn: () => getNoteContent(database, target),
    // A cached copy could be stale when the editor reads its initial text from it.
    gcTime: 0,
  });
}

export function useWriteNoteDraft() {
  return useDatabaseMutation(writeNoteDraft, [DRAFTS_KEY]);
}

export function useSaveNote() {
  return useDatabaseMutation(saveNote, [queryKeys.verseNotes]);
}

export function useDeleteNote() {
  return useDatabaseMutation(deleteNote, [queryKeys.verseNotes]);
}
