import { Button } from '@/components/_common/Button';
import { IconButton } from '@/components/_common/IconButton';
import { Row } from '@/components/_common/layout';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { usePreference } from '@/hooks/usePreference';

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 32;
const FONT_SIZE_STEP = 2;

export function TextSizeSheet({ onClose }: { onClose: () => void }) {
  const [fontSize, setFontSize] = usePreference('bibleFontSize');
  return (
    <Sheet
      title='Text size'
      footer={<Button label='Done' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      <Row $justify='space-between'>
        <IconButton
          label='Smaller text'
          icon='remove'
          tone='primary'
          disabled={fontSize <= MIN_FONT_SIZE}
          isRepeatable
          onPress={() => setFontSize(fontSize - FONT_SIZE_STEP)}
        />
        <Text aria-live='polite' variant='serif'>{`${fontSize} point`}</Text>
        <IconButton
          label='Larger text'
          icon='add'
          tone='primary'
          disabled={fontSize >= MAX_FONT_SIZE}
          isRepeatable
          onPress={() => setFontSize(fontSize + FONT_SIZE_STEP)}
        />
      </Row>
    </Sheet>
  );
}
