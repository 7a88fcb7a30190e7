import { useTheme } from 'styled-components/native';
import { HighlightedText } from '@/components/_common/HighlightedText';
import { Icon } from '@/components/_common/Icon';
import { Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import type { HighlightRange } from '@/services/bible/search/findHighlights';

type PassageCardProps = {
  reference: string;
  text: string;
  highlights?: HighlightRange[];
  numberOfLines?: number;
  background?: 'card' | 'background';
  onOpen: (reference: string) => void;
};

export function PassageCard(props: PassageCardProps) {
  const { reference, text, highlights = [], numberOfLines, background = 'card', onOpen } = props;
  const { colors } = useTheme();
  return (
    <TouchableCard
      testID='passage-card'
      label={numberOfLines ? reference : `${reference}, ${text}`}
      accessibilityHint='Opens the passage in the Bible'
      style={{ backgroundColor: colors[background] }}
      onPress={() => onOpen(reference)}>
      <Row $gap='xs'>
        <Text variant='captionStrong' color='primary'>
          {reference}
        </Text>
        <Icon name='chevron-forward' size={14} color='primary' />
      </Row>
      <HighlightedText
        variant='serifSmall'
        text={text}
        ranges={highlights}
        numberOfLines={numberOfLines}
      />
    </TouchableCard>
  );
}
