import { EmptyState } from '@/components/_common/EmptyState';
import { Card } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import type { QuotaStatus } from '@/core/guidance/contract';
import { formatUpcomingTime } from '@/core/time/dates';

const TITLE = 'It is all right to stop here';

type QuotaNoticeProps = { quota: Omit<QuotaStatus, 'remaining'>; layout: 'card' | 'screen' };

export function QuotaNotice({ quota, layout }: QuotaNoticeProps) {
  const resetTime = formatUpcomingTime(Date.parse(quota.resetsAt));
  const message = `Reflections return ${resetTime}. You have had your ${quota.limit} for today, and your entry is saved.`;

  if (layout === 'screen')
    return <EmptyState icon='leaf-outline' title={TITLE} message={message} />;
  return (
    <Card $gap='xs' $background='primaryTint'>
      <Text role='heading' variant='bodyStrong'>
        {TITLE}
      </Text>
      <Text variant='caption'>{message}</Text>
    </Card>
  );
}
