import styled from 'styled-components/native';
import { TONES, type Tone } from '@/context/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export type ChipProps = { label: string; icon?: IconName; tone?: Tone };

/** A read-only status label. */
export function Chip({ label, icon, tone = 'neutral' }: ChipProps) {
  const { foreground } = TONES[tone];
  return (
    <Container $gap='xs' $tone={tone}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant='footnoteStrong' color={foreground}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  max-width: 100%;
  padding: 4px 10px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;
