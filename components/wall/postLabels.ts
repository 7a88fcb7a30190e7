import type { ChipProps } from '@/components/_common/Chip';
import { formatCount } from '@/core/text/count';
import { REJECT_REASONS } from '@/core/wall/contract';
import type { Post, PostStatus } from '@/core/wall/post';

type StatusDescription = Required<ChipProps> & { explanation?: string };

const STATUS_DESCRIPTIONS: Record<PostStatus | 'expired', StatusDescription> = {
  approved: { label: 'On the wall', icon: 'people', tone: 'success' },
  screening: {
    label: 'Not confirmed',
    icon: 'cloud-offline',
    tone: 'warning',
    explanation: 'Hyssop has not heard whether this arrived, and will check again.',
  },
  held: {
    label: 'Held for review',
    icon: 'time',
    tone: 'warning',
    explanation: 'A moderator will read it before it goes on the wall.',
  },
  hidden: {
    label: 'Hidden',
    icon: 'eye-off',
    tone: 'warning',
    explanation: 'It was taken off the wall after reports, or by a moderator.',
  },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', icon: 'arrow-undo', tone: 'neutral' },
  expired: { label: 'Ended', icon: 'checkmark-done', tone: 'neutral' },
};

const REJECTION_EXPLANATIONS: Record<string, string> = {
  [REJECT_REASONS.identifying]:
    'Screening found identifying details, such as a name, number or address.',
  [REJECT_REASONS.harmful]:
    'Screening read it as harmful content, such as a threat, a curse or hatred.',
  [REJECT_REASONS.sexual]: 'Screening read it as sexual content.',
  [REJECT_REASONS.spam]: 'Screening read it as spam or advertising.',
};

export function describePostStatus(
  { status, expiresAt, rejectReason }: Pick<Post, 'status' | 'expiresAt' | 'rejectReason'>,
  now: number
): StatusDescription {
  if (status === 'rejected') {
    return { ...STATUS_DESCRIPTIONS.rejected, explanation: describeRejection(rejectReason) };
  }
  const isExpired = expiresAt <= now && status !== 'withdrawn';
  return STATUS_DESCRIPTIONS[isExpired ? 'expired' : status];
}

export function describeRejection(rejectReason: string | null): string {
  return REJECTION_EXPLANATIONS[rejectReason ?? ''] ?? 'It did not pass screening.';
}

export function formatPrayedCount(prayedCount: number): string {
  return prayedCount === 0 ? 'No one yet' : `${formatCount(prayedCount)} prayed`;
}
