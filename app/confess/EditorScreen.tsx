import { useState } from 'react';
import { ErrorState } from '@/components/_common/ErrorState';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { EntryEditor } from '@/components/confess/editor/EntryEditor';
import { useDraft } from '@/hooks/useDrafts';
import { useEntry } from '@/hooks/useEntries';
import { createId } from '@/services/createId';
import type { Draft } from '@/services/database/schema/journal';
import { NEW_DRAFT_ID } from '@/services/journal/draftStore';
import type { ScreenProps } from '../navigation/routes';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  // A new entry gets its id now, so saving twice cannot create two entries.
  const [entryId] = useState(() => route.params?.entryId ?? createId());
  const title = route.params ? 'Edit entry' : 'New entry';
  const entry = useEntry(entryId);
  const draft = useDraft(route.params ? entryId : NEW_DRAFT_ID);

  // Starting from a cached draft could overwrite keystrokes that were still being stored.
  const [initialDraft, setInitialDraft] = useState<Draft | null>();
  if (initialDraft === undefined && draft.isSuccess && !draft.isFetching)
    setInitialDraft(draft.data);

  if (initialDraft !== undefined && entry.data !== undefined) {
    return (
      <EntryEditor
        title={title}
        entryId={entryId}
        entry={entry.data}
        initialDraft={initialDraft}
        hasDraft={Boolean(draft.data)}
      />
    );
  }

  const error = entry.error ?? draft.error;
  return (
    <Screen header={<ScreenHeader title={title} leading='close' />}>
      {error ? (
        <ErrorState
          title='The editor could not open'
          error={error}
          onRetry={() => Promise.all([entry.refetch(), draft.refetch()])}
        />
      ) : (
        <SkeletonCards cardCount={1} />
      )}
    </Screen>
  );
}
