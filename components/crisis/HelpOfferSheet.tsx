import { Button } from '@/components/_common/Button';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';

type HelpOfferSheetProps = { onAccept: () => void; onClose: () => void };

export function HelpOfferSheet({ onAccept, onClose }: HelpOfferSheetProps) {
  const footer = (
    <>
      <Button label='Get help now' variant='tinted' icon='heart-outline' onPress={onAccept} />
      <Button label='Not now' variant='neutral' onPress={onClose} />
    </>
  );
  return (
    <Sheet title='Saved. That sounds heavy to carry' onClose={onClose} footer={footer}>
      <Text color='secondary'>If it would help to talk, there are people ready to listen.</Text>
    </Sheet>
  );
}
