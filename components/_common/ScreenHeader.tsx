import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { useGoBack } from '@/hooks/useGoBack';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';
import { MAX_BAR_FONT_SCALE, Text } from './Text';

type ScreenHeaderProps = PropsWithChildren<{
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to closing the screen. */
  onBack?: () => unknown;
}>;

/** The header of a pushed screen. Children are its trailing actions. */
export function ScreenHeader({ title, leading = 'back', onBack, children }: ScreenHeaderProps) {
  const goBack = useGoBack();
  return (
    <Bar $gap='xs'>
      <IconButton
        label={leading === 'back' ? 'Back' : 'Close'}
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        onPress={onBack ?? goBack}
      />
      <TitleArea>
        {title ? (
          <Text role='heading' variant='heading' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        ) : null}
      </TitleArea>
      {children}
    </Bar>
  );
}

/** The header of a tab's first screen. Children are its trailing actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <TitleBar $gap='sm' $justify='space-between' $wrap>
      <Text role='heading' variant='title' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      {children}
    </TitleBar>
  );
}

const Bar = styled(Row)`
  padding: ${({ theme }) => theme.spacing.list}px ${({ theme }) => theme.spacing.sm}px;
`;

const TitleArea = styled(Fill)`
  padding-right: ${({ theme }) => theme.spacing.sm}px;
`;

const TitleBar = styled(Row)`
  align-content: center;
  min-height: 68px;
  padding: ${({ theme }) => theme.spacing.list}px ${({ theme }) => theme.spacing.screen}px;
`;
