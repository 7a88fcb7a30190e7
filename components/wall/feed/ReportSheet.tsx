import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { ChoiceRow } from '@/components/_common/ChoiceRow';
import { Column } from '@/components/_common/layout';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { REPORT_REASONS, type ReportReason } from '@/core/wall/contract';
import { useReportPost } from '@/hooks/usePostInteractions';

const REASON_CHOICES: Record<ReportReason, { label: string; description: string }> = {
  harmful: { label: 'Harmful', description: 'Threats, hatred, sexual content or someone at risk' },
  identifying: {
    label: 'Identifying',
    description: 'It shows who someone is, or how to reach them',
  },
  spam: { label: 'Spam', description: 'Advertising, or an appeal for money' },
  other: { label: 'Other', description: 'Anything else that does not belong here' },
};

export function ReportSheet({ postId, onClose }: { postId: string; onClose: () => void }) {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const reportPost = useReportPost();

  function sendReport() {
    if (reason) reportPost.mutate({ postId, reason });
    onClose();
  }

  const footer = (
    <>
      <Button label='Send report' disabled={!reason} onPress={sendReport} />
      <Button label='Cancel' variant='neutral' onPress={onClose} />
    </>
  );

  return (
    <Sheet title='Report this prayer' footer={footer} onClose={onClose}>
      <Text color='secondary'>
        You will not see it again. Its author is not told who reported it.
      </Text>
      <Column role='radiogroup' aria-label='Reason'>
        {REPORT_REASONS.map((choice) => (
          <ChoiceRow
            key={choice}
            role='radio'
            {...REASON_CHOICES[choice]}
            isChecked={choice === reason}
            onPress={() => setReason(choice)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
