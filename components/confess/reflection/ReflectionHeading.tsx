import type { PropsWithChildren } from 'react';
import { Icon } from '@/components/_common/Icon';
import { Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';

export function ReflectionHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Row $gap='sm'>
      <Icon name='sparkles' size={18} color='primary' />
      <Fill>
        <Text role='heading' variant='bodyStrong' color='primary'>
          {title}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}
