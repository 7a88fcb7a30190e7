import { Button } from '@/components/_common/Button';
import { MAX_BAR_FONT_SCALE } from '@/components/_common/Text';

export function WithdrawButton(props: { disabled?: boolean; onPress: () => void }) {
  return (
    <Button
      label='Withdraw'
      variant='neutral'
      shape='pill'
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...props}
    />
  );
}
