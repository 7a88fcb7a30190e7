import { useState } from 'react';
import styled from 'styled-components/native';
import { Card, Column, Divider, Fill, Row } from '@/components/_common/layout';
import { PassageQuote } from '@/components/_common/PassageQuote';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { KeepStepButton } from '@/components/followThrough/KeepStepButton';
import { ReadAloudButton } from '@/components/speech/ReadAloudButton';
import type { ReflectionParts } from '@/core/guidance/contract';
import { GUIDANCE_DISCLAIMER } from '@/core/guidance/disclaimer';
import type { ThemeId } from '@/core/guidance/themes';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import type { Reflection } from '@/services/database/schema/journal';
import type { EntryDetail } from '@/services/journal/entryStore';
import { AlternativesSheet } from './AlternativesSheet';
import { ReflectionHeading } from './ReflectionHeading';
import { RemainingReflections } from './RemainingReflections';

type ReflectionCardProps = {
  entry: EntryDetail;
  reflection: Reflection;
  parts: ReflectionParts;
  onRequest: (theme: ThemeId | null) => unknown;
};

export function ReflectionCard({ entry, reflection, parts, onRequest }: ReflectionCardProps) {
  const [isShowingAlternatives, setIsShowingAlternatives] = useState(false);
  const openSupportSheet = useOpenSupportSheet();

  return (
    <Column>
      <Container testID='reflection' $gap='list'>
        <ReflectionHeading title='Reflection'>
          <ReadAloudButton key={reflection.theme} entry={entry} parts={parts} />
        </ReflectionHeading>
        <Text>{parts.opening}</Text>
        <PassageQuote text={parts.passage} reference={parts.reference} />
        <Text>{parts.comment}</Text>
        <Column>
          <Text>
            <Text variant='bodyStrong'>One step.</Text> {parts.step}
          </Text>
          <KeepStepButton entry={entry} step={parts.step} />
        </Column>
        <Text variant='serifItalic'>{parts.prayer}</Text>
        <Divider />
        <Column>
          <Text variant='footnote' color='secondary'>
            {GUIDANCE_DISCLAIMER}
          </Text>
          <Row $gap='sm'>
            <Fill>
              <RemainingReflections />
            </Fill>
            <TextButton label='This didn’t fit' onPress={() => setIsShowingAlternatives(true)} />
          </Row>
        </Column>
      </Container>
      <Row $justify='center'>
        <TextButton
          label='Need help now?'
          color='secondary'
          onPress={() => openSupportSheet('requested')}
        />
      </Row>
      {isShowingAlternatives && (
        <AlternativesSheet
          reflection={reflection}
          onRequest={onRequest}
          onClose={() => setIsShowingAlternatives(false)}
        />
      )}
    </Column>
  );
}

const Container = styled(Card)`
  padding-bottom: ${({ theme }) => theme.spacing.xs}px;
`;
