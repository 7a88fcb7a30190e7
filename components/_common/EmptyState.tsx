import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '@/context/theme/tokens';
import { useIsLargeText } from './_hooks/useIsLargeText';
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

/** Children follow the message. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <Container $gap='md' $align='center' $justify='center'>
      <IconBadge icon={icon} tone={tone} size={isLargeText ? 56 : 88} />
      <Description $gap='sm'>
        <Text role='heading' variant='heading' align='center'>
          {title}
        </Text>
        <Text color='secondary' align='center'>
          {message}
        </Text>
      </Description>
      {children}
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.spacing.md}px 0;
`;

const Description = styled(Column)`
  max-width: 310px;
  width: 100%;
`;
