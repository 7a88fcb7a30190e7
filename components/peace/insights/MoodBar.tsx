import styled from 'styled-components/native';
import { Column, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { MAX_RATING } from '@/core/peace/ratings';
import { describeMean, formatOptionalMean } from './summaryText';

type MoodBarProps = {
  label: string;
  meanMood: number | null;
  /** The sample size, such as "12 check-ins". */
  caption: string;
};

/** One row of a horizontal bar chart. Unlike an axis label, `label` can wrap and scale. */
export function MoodBar({ label, meanMood, caption }: MoodBarProps) {
  return (
    <Column accessible role='img' aria-label={describeMean(label, meanMood, caption)} $gap='xs'>
      <Row $gap='sm' $align='flex-end'>
        <Text variant='captionStrong' style={{ flex: 1 }}>
          {`${label}  `}
          <Text variant='footnote' color='secondary'>
            {caption}
          </Text>
        </Text>
        <Text variant='captionStrong'>{formatOptionalMean(meanMood)}</Text>
      </Row>
      <Track>
        <Bar style={{ width: `${((meanMood ?? 0) / MAX_RATING) * 100}%` }} />
      </Track>
    </Column>
  );
}

const Track = styled.View`
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.muted};
`;

const Bar = styled(Track)`
  height: 10px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
