import styled from 'styled-components/native';
import { Card, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import type { ColorName } from '@/context/theme/tokens';
import { describeHighlights } from '@/core/peace/highlights';
import type { Insights } from '@/core/peace/insights';
import { formatQuantity } from '@/core/text/count';
import { TitledCard } from '../TitledCard';
import { formatOptionalMean } from './summaryText';

export function Overview({ insights }: { insights: Insights }) {
  const { meanMood, checkInCount, meanCalm, calmCount } = insights.overall;
  const highlights = describeHighlights(insights);
  return (
    <>
      <Row $gap='list' $align='stretch' $wrap>
        <MeanTile
          title='Average mood'
          color='primary'
          mean={meanMood}
          caption={formatQuantity(checkInCount, 'check-in')}
        />
        <MeanTile
          title='Average calm'
          color='success'
          mean={meanCalm}
          caption={formatQuantity(calmCount, 'rating')}
        />
      </Row>
      <TitledCard title='What stands out'>
        {highlights.map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
        <Text variant='caption' color='secondary'>
          {highlights.length > 0
            ? 'A pattern shows what went together. It cannot say why.'
            : 'Nothing stands out clearly in this period. Patterns need several days of check-ins behind them.'}
        </Text>
      </TitledCard>
    </>
  );
}

type MeanTileProps = { title: string; color: ColorName; mean: number | null; caption: string };

function MeanTile({ title, color, mean, caption }: MeanTileProps) {
  return (
    <Tile accessible>
      <Text variant='captionStrong'>{title}</Text>
      <Text variant='title' color={color}>
        {formatOptionalMean(mean)}
      </Text>
      <Text variant='footnote' color='secondary'>
        {caption}
      </Text>
    </Tile>
  );
}

const Tile = styled(Card)`
  flex-grow: 1;
`;
