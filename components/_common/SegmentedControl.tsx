import styled from 'styled-components/native';
import { Row } from './layout';
import { MAX_BAR_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  return (
    <Track role='tablist' aria-label={props.label} $align='stretch' $wrap>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Segment
            key={label}
            role='tab'
            label={label}
            aria-selected={isSelected}
            $isSelected={isSelected}
            onPress={() => props.onChange(value)}>
            <Text
              variant='captionStrong'
              color={isSelected ? 'text' : 'secondary'}
              align='center'
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled(Row)`
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.muted};
`;

// The inset is a border rather than the track's padding, so it belongs to the touch target.
const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: 0 ${({ theme }) => theme.spacing.sm}px;
  border: 4px solid ${({ theme }) => theme.colors.muted};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'selectedSegment' : 'muted']};
`;
