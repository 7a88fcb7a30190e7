import { Row } from '@/components/_common/layout';
import { TextButton } from '@/components/_common/TextButton';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

/** Opens the Crisis sheet, with the abuse lines if `prompt` refers the reader to one. */
export function PromptHelpLink({ prompt }: { prompt: string }) {
  const openSupportSheet = useOpenSupportSheet();
  return (
    <Row>
      <TextButton
        label='Get help now'
        icon='heart-outline'
        color='secondary'
        onPress={() => openSupportSheet(prompt.includes('abuse helpline') ? 'abuse' : 'requested')}
      />
    </Row>
  );
}
