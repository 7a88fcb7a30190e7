import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

type QueryFallbackProps = {
  query: { error: unknown; refetch: () => unknown };
  errorTitle: string;
  cardCount?: number;
};

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, errorTitle, cardCount }: QueryFallbackProps) {
  if (!query.error) return <SkeletonCards cardCount={cardCount} />;
  return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
}
