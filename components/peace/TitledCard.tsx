import type { PropsWithChildren } from 'react';
import { Card, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';

type TitledCardProps = PropsWithChildren<{ title: string; caption?: string }>;

export function TitledCard({ title, caption, children }: TitledCardProps) {
  return (
    <Card $gap='list'>
      <Row $gap='xs' $justify='space-between' $wrap>
        <Text role='heading' variant='bodyStrong'>
          {title}
        </Text>
        {caption ? (
          <Text variant='caption' color='secondary'>
            {caption}
          </Text>
        ) : null}
      </Row>
      {children}
    </Card>
  );
}
