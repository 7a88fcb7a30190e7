import styled from 'styled-components/native';
import { Chip, type ChipProps } from '@/components/_common/Chip';
import { Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import { usePreference } from '@/hooks/usePreference';

type PreviewCardProps = {
  caption: string;
  firstLine: string;
  chips: ChipProps[];
  testID?: string;
  onPress: () => void;
};

export function PreviewCard({ caption, firstLine, chips, ...props }: PreviewCardProps) {
  const [hidePreviews] = usePreference('hidePreviews');
  const labelParts = [
    caption,
    ...(hidePreviews ? [] : [firstLine]),
    ...chips.map((chip) => chip.label),
  ];

  return (
    <TouchableCard label={labelParts.join(', ')} {...props}>
      {hidePreviews ? (
        <Text>{caption}</Text>
      ) : (
        <>
          <Text variant='caption' color='secondary'>
            {caption}
          </Text>
          <Text variant='serif' numberOfLines={1}>
            {firstLine}
          </Text>
        </>
      )}
      {chips.length > 0 && (
        <Chips $gap='sm' $wrap>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </Chips>
      )}
    </TouchableCard>
  );
}

const Chips = styled(Row)`
  padding-top: 2px;
`;
