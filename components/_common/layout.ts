import type { FlexStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName, SpacingName } from '@/context/theme/tokens';

type FlexProps = {
  $gap?: SpacingName;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
};

export const Column = styled.View<FlexProps>`
  gap: ${({ theme, $gap = 'none' }) => theme.spacing[$gap]}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
`;

/** A column that takes the remaining space of its parent. */
export const Fill = styled(Column)`
  flex: 1;
`;

export const Row = styled(Column)<{ $wrap?: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: ${({ $align = 'center' }) => $align};
`;

export const Card = styled(Column)<{ $background?: ColorName }>`
  padding: ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radius.panel}px;
  background-color: ${({ theme, $background = 'card' }) => theme.colors[$background]};
`;

/** A card for rows that bring their own vertical padding. */
export const RowGroup = styled(Card)`
  padding-top: ${({ theme }) => theme.spacing.sm}px;
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** Keeps a phone-like width on a tablet or in a wide window. */
export const ContentColumn = styled.View`
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.contentWidth}px;
  align-self: center;
`;
