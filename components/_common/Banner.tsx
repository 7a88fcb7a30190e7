import styled from 'styled-components/native';
import { TONES, type Tone } from '@/context/theme/tokens';
import { useIsLargeText } from './_hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { TextButton } from './TextButton';

type BannerProps = {
  message: string;
  icon: IconName;
  tone?: Tone;
  role?: 'alert' | 'status';
  actions?: { label: string; onPress: () => unknown }[];
  maxFontSizeMultiplier?: number;
};

export function Banner(props: BannerProps) {
  const { message, icon, tone = 'warning', role, actions, maxFontSizeMultiplier } = props;
  const { foreground } = TONES[tone];
  const isLargeText = useIsLargeText();
  return (
    <Container role={role} $tone={tone} $align='flex-start'>
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <Fill>
        <Text variant='caption' color={foreground} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {message}
        </Text>
        {actions && (
          <Actions $wrap>
            {actions.map((action) => (
              <TextButton
                key={action.label}
                color={foreground}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                {...action}
              />
            ))}
          </Actions>
        )}
      </Fill>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  gap: 10px;
  padding: 12px ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

// The negative margins absorb the touch targets' extra height.
const Actions = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.lg}px;
  margin: -4px 0 -12px;
`;
