import { useState } from 'react';
import { ErrorState } from '@/components/_common/ErrorState';
import { Screen } from '@/components/_common/Screen';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { ShareFlow } from '@/components/wall/share/ShareFlow';
import { ShareHeader } from '@/components/wall/share/ShareHeader';
import { useEntry } from '@/hooks/useEntries';
import { useSummarySuggestions } from '@/hooks/useSummarySuggestions';
import type { EntryDetail } from '@/services/journal/entryStore';
import type { ScreenProps } from '../navigation/routes';

export function SharePrayerScreen({ route }: ScreenProps<'SharePrayer'>) {
  const { data: entry, error, isPending, refetch } = useEntry(route.params.entryId);
  if (entry) return <SuggestionLoader entry={entry} />;

  return (
    <Screen header={<ShareHeader />}>
      {isPending ? (
        <SkeletonCards cardCount={2} />
      ) : (
        <ErrorState title='This entry could not open' error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

function SuggestionLoader({ entry }: { entry: EntryDetail }) {
  // Fixed at mount: a reflection that arrives later must not reload an open form.
  const [theme] = useState(entry.reflection?.theme ?? null);
  const { data: suggestions = null, isPending } = useSummarySuggestions(theme);
  if (!isPending) return <ShareFlow entry={entry} initialSuggestions={suggestions} />;

  return (
    <Screen header={<ShareHeader />}>
      <SkeletonCards cardCount={2} />
    </Screen>
  );
}
