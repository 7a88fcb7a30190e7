import styled from 'styled-components/native';
import { Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { useServices } from '@/context/services';
import { RATINGS, type Rating, type RatingLabels } from '@/core/peace/ratings';

// Five labels share one row, down to a screen width of 320.
const MAX_LABEL_SCALE = 1.1;

type RatingScaleProps = {
  name: 'Mood' | 'Calm';
  labels: RatingLabels;
  value: number | null;
  onSelect: (rating: Rating) => void;
};

export function RatingScale({ name, labels, value, onSelect }: RatingScaleProps) {
  const { system } = useServices();

  function selectRating(rating: Rating) {
    system.playLightHaptic();
    onSelect(rating);
  }

  return (
    <Row role='radiogroup' aria-label={name} $align='flex-start' $justify='space-between'>
      {RATINGS.map((rating) => {
        const isSelected = rating === value;
        return (
          <Option
            key={rating}
            role='radio'
            label={`${name} ${rating}, ${labels[rating]}`}
            aria-checked={isSelected}
            onPress={() => selectRating(rating)}>
            <Circle $isSelected={isSelected}>
              <Text
                variant='heading'
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.5}>
                {rating}
              </Text>
            </Circle>
            <Text
              variant='footnote'
              color={isSelected ? 'text' : 'secondary'}
              align='center'
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {labels[rating]}
            </Text>
          </Option>
        );
      })}
    </Row>
  );
}

const Option = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  max-width: 58px;
`;

const Circle = styled.View<{ $isSelected: boolean }>`
  width: 90%;
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'muted']};
`;
