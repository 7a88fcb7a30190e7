import { describeError } from '@/services/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; error: unknown; onRetry: () => unknown };

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon='alert-circle-outline'
      tone='warning'
      title={title}
      message={describeError(error)}>
      <Button label='Retry' variant='tinted' icon='refresh' onPress={onRetry} />
    </EmptyState>
  );
}
