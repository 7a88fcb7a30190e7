import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '@/components/_common/EmptyState';
import { OverlayHost } from '@/components/_common/OverlayHost';
import { Screen } from '@/components/_common/Screen';
import { TextButton } from '@/components/_common/TextButton';
import { SupportSheets } from '@/components/crisis/SupportSheets';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

type NoticeScreenProps = ComponentProps<typeof EmptyState> & { footer?: ReactNode };

/** A screen shown in place of the navigator. The Crisis sheet stays within reach. */
export function NoticeScreen({ footer, children, ...notice }: NoticeScreenProps) {
  const openSupportSheet = useOpenSupportSheet();
  return (
    <OverlayHost>
      <Screen footer={footer}>
        <EmptyState {...notice}>
          {children}
          <TextButton label='Get help now' onPress={() => openSupportSheet('requested')} />
        </EmptyState>
      </Screen>
      <SupportSheets />
    </OverlayHost>
  );
}
