import { CardList } from '@/components/_common/CardList';
import { EmptyState } from '@/components/_common/EmptyState';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { formatDay } from '@/core/time/dates';
import { useNoteDrafts, useNoteList } from '@/hooks/useVerseNotes';
import type { NoteDraft } from '@/services/bible/noteDrafts';
import type { VerseNote } from '@/services/database/schema/bible';
import { NoteCard } from './NoteCard';
import type { NoteSummary } from './NotePreview';

/** Returns the drafts of new notes, then the saved notes. */
function summarizeNotes(notes: VerseNote[], drafts: NoteDraft[]): NoteSummary[] {
  const newNotes = drafts
    .filter(({ noteId }) => noteId === undefined)
    .map(({ ref, text }) => ({ target: { ref }, text, caption: 'Draft' }));
  const savedNotes = notes.map(({ id, ref, text, updatedAt }) => ({
    target: { ref, noteId: id },
    text,
    caption: drafts.some(({ noteId }) => noteId === id) ? 'Unsaved changes' : formatDay(updatedAt),
  }));
  return [...newNotes, ...savedNotes];
}

export function NoteList() {
  const noteList = useNoteList();
  const { data: drafts = [] } = useNoteDrafts();
  const notes = noteList.data?.pages.flatMap((page) => page.notes);
  const fallback = <QueryFallback query={noteList} errorTitle='Your notes could not be read' />;
  const emptyState = (
    <EmptyState
      icon='document-text-outline'
      title='No notes yet'
      message='Tap or hold a verse as you read to add one. Notes are encrypted on this phone.'
    />
  );

  return (
    <CardList
      data={notes && summarizeNotes(notes, drafts)}
      keyExtractor={({ target }) => target.noteId ?? target.ref}
      renderItem={({ item }) => <NoteCard note={item} />}
      placeholder={notes ? emptyState : fallback}
      ListFooterComponent={noteList.isError ? fallback : null}
      onEndReachedThreshold={2}
      onEndReached={() => noteList.hasNextPage && noteList.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
