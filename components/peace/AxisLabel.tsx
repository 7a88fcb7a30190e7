import { Text, type TextProps } from '@/components/_common/Text';

/** A label in a chart or the calendar grid, whose fixed geometry limits font scaling. */
export function AxisLabel(props: TextProps) {
  return (
    <Text
      variant='footnote'
      color='secondary'
      align='center'
      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}
