import { Card } from '@/components/_common/layout';
import { SkeletonLines } from '@/components/_common/Skeleton';
import { ReflectionHeading } from './ReflectionHeading';

export function PendingReflection() {
  return (
    <Card role='status' aria-busy $gap='md'>
      <ReflectionHeading title='Reading what you wrote' />
      <SkeletonLines lineCount={5} />
    </Card>
  );
}
