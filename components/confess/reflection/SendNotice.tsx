import { MAX_BAR_FONT_SCALE, Text } from '@/components/_common/Text';

export function SendNotice() {
  return (
    <Text
      variant='footnote'
      color='secondary'
      align='center'
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      Asking sends this entry once. The server does not keep it.
    </Text>
  );
}
