import type { PropsWithChildren, ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useIsKeyboardVisible } from './_hooks/useIsKeyboardVisible';
import { useIsLargeText } from './_hooks/useIsLargeText';
import { FormScrollView } from './FormScrollView';
import { Column, ContentColumn, Fill } from './layout';

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. With large text it scrolls, if it can. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls the children. `fixed` leaves both to them, as a list needs. */
  layout?: 'scroll' | 'fixed';
  background?: 'background' | 'card';
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  scrollRef?: Ref<ScrollView>;
}>;

export function Screen({
  header,
  footer,
  layout = 'scroll',
  background = 'background',
  hasTabBar = false,
  scrollRef,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFooterInline = useIsLargeText() && layout === 'scroll';
  const footerView = footer ? <Footer $gap='list'>{footer}</Footer> : null;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar || isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <Container behavior='padding' $background={background}>
      <Content style={safeAreaPadding}>
        {header}
        {layout === 'fixed' ? (
          <Fill>{children}</Fill>
        ) : (
          <FormScrollView ref={scrollRef}>
            <ScrollContent $gap='list'>{children}</ScrollContent>
            {isFooterInline && footerView}
          </FormScrollView>
        )}
        {!isFooterInline && footerView}
      </Content>
    </Container>
  );
}

/** The screen's horizontal padding, for the children of a `fixed` screen. */
export const ScreenPadding = styled(Column)`
  padding-left: ${({ theme }) => theme.spacing.screen}px;
  padding-right: ${({ theme }) => theme.spacing.screen}px;
`;

const Container = styled.KeyboardAvoidingView<{ $background: 'background' | 'card' }>`
  flex: 1;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const Content = styled(ContentColumn)`
  flex: 1;
`;

const ScrollContent = styled(ScreenPadding)`
  flex-grow: 1;
  padding-bottom: ${({ theme }) => theme.spacing.screen}px;
`;

const Footer = styled(ScreenPadding)`
  padding-top: ${({ theme }) => theme.spacing.list}px;
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
