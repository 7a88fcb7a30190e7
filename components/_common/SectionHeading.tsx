import styled from 'styled-components/native';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Heading role='heading' variant='captionStrong' color='secondary'>
      {title}
    </Heading>
  );
}

const Heading = styled(Text)`
  padding-top: ${({ theme }) => theme.spacing.xs}px;
`;
