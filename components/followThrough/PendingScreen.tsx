import { QueryFallback } from '@/components/_common/QueryFallback';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';

type PendingScreenProps = {
  title: string;
  queries: { error: Error | null; refetch: () => Promise<unknown> }[];
};

/** The loading or error state of a screen whose `queries` have no data yet. */
export function PendingScreen({ title, queries }: PendingScreenProps) {
  const error = queries.find((query) => query.error)?.error;
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={{ error, refetch }} errorTitle='This could not open' />
    </Screen>
  );
}
