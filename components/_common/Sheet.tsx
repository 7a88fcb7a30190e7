import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAndroidBack } from './_hooks/useAndroidBack';
import { useAnimatedProgress } from './_hooks/useAnimatedProgress';
import { InertView } from './InertView';
import { ContentColumn } from './layout';
import { OpenSheetsContext, SetOpenSheetsContext } from './OverlayHost';
import { ScreenPadding } from './Screen';
import { Text } from './Text';

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Drawn above the title. */
  badge?: ReactNode;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the children, as a list needs. */
  isFullHeight?: boolean;
}>;

/**
 * A bottom sheet, open for as long as it is mounted. Its children render inside OverlayHost, so
 * a text field must keep its state in a child component, or it would lag by one render.
 */
export function Sheet(props: SheetProps) {
  return (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  );
}

function SheetOverlay({ title, onClose, badge, footer, isFullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isTopSheet = useSheetRegistration(onClose);
  const progress = useAnimatedProgress({ durationMs: 220 });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });
  const heightStyle = isFullHeight ? { flex: 1 } : { flexShrink: 1 };
  const body = (
    <Body $gap='list' style={isFullHeight && heightStyle}>
      {badge}
      <Title role='heading' variant='heading'>
        {title}
      </Title>
      {children}
    </Body>
  );

  return (
    <InertView isInert={!isTopSheet} style={StyleSheet.absoluteFill}>
      <Container behavior='padding' style={{ paddingTop: insets.top + 24 }}>
        <Backdrop aria-hidden tabIndex={-1} onPress={onClose} />
        <Animated.View style={[heightStyle, { transform: [{ translateY }] }]}>
          <Panel
            role='dialog'
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[heightStyle, { paddingBottom: insets.bottom }]}>
            <Handle />
            {isFullHeight ? (
              body
            ) : (
              <ScrollView keyboardShouldPersistTaps='handled'>{body}</ScrollView>
            )}
            {footer ? <Body $gap='sm'>{footer}</Body> : null}
          </Panel>
        </Animated.View>
      </Container>
    </InertView>
  );
}

/** Adds the sheet to the host's stack, handles Android's Back, and returns whether it is on top. */
function useSheetRegistration(onClose: () => void): boolean {
  const sheetId = useId();
  const setOpenSheetIds = useContext(SetOpenSheetsContext);
  const openSheetIds = useContext(OpenSheetsContext);
  const isTopSheet = !openSheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setOpenSheetIds, sheetId]);

  useAndroidBack(isTopSheet ? onClose : undefined);

  return isTopSheet;
}

const Container = styled.KeyboardAvoidingView`
  flex: 1;
  justify-content: flex-end;
  overflow: hidden;
`;

const Backdrop = styled.Pressable`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Panel = styled(ContentColumn)`
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0 14px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Title = styled(Text)`
  flex-shrink: 0;
`;

const Body = styled(ScreenPadding)`
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
