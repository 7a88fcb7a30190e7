import { ErrorState } from '@/components/_common/ErrorState';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { SkeletonCards } from '@/components/_common/Skeleton';

type PendingScreenProps = {
  title: string;
  queries: { error: Error | null; refetch: () => Promise<unknown> }[];
};

/** The loading or error state of a screen whose `queries` have no data yet. */
export function PendingScreen({ title, queries }: PendingScreenProps) {
  const failedQuery = queries.find((query) => query.error);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {failedQuery ? (
        <ErrorState
          title='This could not open'
          error={failedQuery.error}
          onRetry={() => Promise.all(queries.map((query) => query.refetch()))}
        />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
