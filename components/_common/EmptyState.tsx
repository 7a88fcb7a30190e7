import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '@/context/theme/tokens';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './layout';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}>;

/** Children are the actions. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Container $gap='md' $align='center' $justify='center'>
      <IconBadge icon={icon} tone={tone} size={88} />
      <Column $gap='sm'>
        <Text role='heading' variant='heading' align='center'>
          {title}
        </Text>
        <Text color='secondary' align='center'>
          {message}
        </Text>
      </Column>
      {children}
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.spacing.xl}px ${({ theme }) => theme.spacing.screen}px;
`;
