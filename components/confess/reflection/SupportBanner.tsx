import { Banner } from '@/components/_common/Banner';
import type { SupportKind } from '@/core/guidance/contract';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

const OFFERS = {
  crisis: {
    message: 'If this ever feels like more than you can bear, someone is ready to listen.',
    label: 'See crisis lines',
    sheet: 'detected',
  },
  abuse: {
    message: 'If someone has hurt or frightened you, you can talk about it in confidence.',
    label: 'See abuse helplines',
    sheet: 'abuse',
  },
} as const;

export function SupportBanner({ kind }: { kind: SupportKind }) {
  const { message, label, sheet } = OFFERS[kind];
  const openSupportSheet = useOpenSupportSheet();
  return (
    <Banner
      tone='primary'
      icon='heart-outline'
      message={message}
      actions={[{ label, onPress: () => openSupportSheet(sheet) }]}
    />
  );
}
