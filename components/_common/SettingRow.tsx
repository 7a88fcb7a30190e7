import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName, Tone } from '@/context/theme/tokens';
import { useIsLargeText } from './_hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SettingRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleColor?: ColorName;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => unknown;
  /** Replaces the chevron, for example with a switch. */
  trailing?: ReactNode;
};

export function SettingRow(props: SettingRowProps) {
  const { title, subtitle, icon, tone, titleColor, onPress, trailing } = props;
  const isLargeText = useIsLargeText();
  const content = (
    <Container $gap='list'>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <Fill>
        <Text color={titleColor}>{title}</Text>
        {subtitle ? (
          <Text variant='caption' color='secondary'>
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {trailing ?? (onPress && <Icon name='chevron-forward' color='secondary' />)}
    </Container>
  );

  if (!onPress) return content;
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const Container = styled(Row)`
  min-height: 48px;
  padding: ${({ theme }) => theme.spacing.sm}px 0;
`;
