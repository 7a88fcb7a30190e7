import { useState } from 'react';
import { ChoiceRow } from '@/components/_common/ChoiceRow';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { Column } from '@/components/_common/layout';
import { showToast } from '@/components/_common/toast';
import { FLAG_REASONS, type FlagReason } from '@/core/guidance/contract';
import { useFlagReflection } from '@/hooks/useReflections';

const REASON_LABELS: Record<FlagReason, string> = {
  wrong_theme: 'It misread what I wrote',
  hurtful: 'It was hurtful',
  unsafe: 'Its advice seems unsafe',
  wrong_teaching: 'It misuses Scripture or teaching',
  other: 'Something else',
};

export function FlagSheet({ onClose }: { onClose: () => void }) {
  const [selectedReason, setSelectedReason] = useState<FlagReason>('wrong_theme');
  const flagReflection = useFlagReflection();

  async function sendFlag() {
    await flagReflection.mutateAsync(selectedReason);
    showToast('Thank you. Only the reason was sent.');
  }

  return (
    <ConfirmSheet
      title='What was wrong with it?'
      message='Only the reason is sent. Your entry and this reflection stay on this phone.'
      confirmLabel='Send'
      onConfirm={sendFlag}
      onClose={onClose}>
      <Column role='radiogroup' aria-label='Reason'>
        {FLAG_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            role='radio'
            label={REASON_LABELS[reason]}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Column>
    </ConfirmSheet>
  );
}
