import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';

type PostCardProps = PropsWithChildren<{ caption: string; actions?: ReactNode }>;

export function PostCard({ caption, actions, children }: PostCardProps) {
  return (
    <Container testID='post-card' $gap='sm'>
      {children}
      <Row $gap='xs' $wrap>
        <Text variant='caption' color='secondary'>
          {caption}
        </Text>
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

const Actions = styled(Row)`
  flex-grow: 1;
  max-width: 100%;
`;
