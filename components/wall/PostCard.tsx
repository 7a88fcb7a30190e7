import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { formatPrayedCount } from './postLabels';

type PostCardProps = PropsWithChildren<{
  caption: string;
  prayedCount?: number;
  actions?: ReactNode;
}>;

export function PostCard({ caption, prayedCount, actions, children }: PostCardProps) {
  // Separate elements, so that a narrow card wraps between them.
  const captionParts =
    prayedCount === undefined ? [caption] : [`${caption} · `, formatPrayedCount(prayedCount)];
  return (
    <Container testID='post-card' $gap='sm'>
      {children}
      <Row $gap='xs' $wrap>
        <Caption accessible $wrap>
          {captionParts.map((part) => (
            <Text key={part} variant='caption' color='secondary'>
              {part}
            </Text>
          ))}
        </Caption>
        <Actions $justify='flex-end' $wrap>
          {actions}
        </Actions>
      </Row>
    </Container>
  );
}

const Container = styled(Card)`
  padding-bottom: 14px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  overflow: hidden;
`;

// The fixed basis keeps the card's height the same when its count changes.
const Caption = styled(Row)`
  flex-grow: 1;
  flex-basis: 88px;
`;

const Actions = styled(Row)`
  margin-left: auto;
  max-width: 100%;
`;
