import { Portal } from '@gorhom/portal';
import {
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAndroidBack } from './_hooks/useAndroidBack';
import { useAnimatedProgress } from './_hooks/useAnimatedProgress';
import { useIsKeyboardVisible } from './_hooks/useIsKeyboardVisible';
import { useIsLargeText } from './_hooks/useIsLargeText';
import { useAcceptTap } from './DoubleTapGuard';
import { FocusScope, moveFocus } from './FocusScope';
import { FormScrollView } from './FormScrollView';
import { ContentColumn } from './layout';
import { OpenSheetsContext, SetOpenSheetsContext } from './OverlayHost';
import { ScreenPadding } from './Screen';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';
import { hideToast } from './toast';

const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const;

const ignoreBack = () => {};

type SheetProps = PropsWithChildren<{
  title: string;
  /** Without it, the sheet cannot be dismissed. */
  onClose?: () => void;
  /** Drawn above the title. */
  badge?: ReactNode;
  /** Stays in view while the children scroll. With large text it scrolls with them. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the children, as a list needs. */
  isFullHeight?: boolean;
}>;

/**
 * A bottom sheet, open for as long as it is mounted. Its children render inside OverlayHost, so
 * a text field must keep its state in a child component, or it would lag by one render.
 */
export function Sheet(props: SheetProps) {
  // The portal's host renders a list. Without a key, a sheet would inherit the previous one's state.
  const key = useId();
  return (
    <Portal>
      <SheetOverlay key={key} {...props} />
    </Portal>
  );
}

function SheetOverlay({ title, onClose, badge, footer, isFullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const isTopSheet = useSheetRegistration(onClose);
  const acceptTap = useAcceptTap();
  const progress = useAnimatedProgress({ durationMs: 220 });
  const [dragOffset] = useState(() => new Animated.Value(0));
  const entranceOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });
  const transform = [{ translateY: entranceOffset }, { translateY: dragOffset }];
  const isLargeText = useIsLargeText();
  const isFooterInline = isLargeText && !isFullHeight;
  const footerView = footer ? <Footer $gap='sm'>{footer}</Footer> : null;
  const heightStyle = isFullHeight ? { flex: 1 } : { flexShrink: 1 };
  const body = (
    <Body $gap='list' style={isFullHeight && heightStyle}>
      {!isLargeText && badge}
      <SheetTitle title={title} />
      {children}
    </Body>
  );

  return (
    <FocusScope isCovered={!isTopSheet} style={StyleSheet.absoluteFill}>
      <Container behavior='padding' style={{ paddingTop: insets.top + 24 }}>
        <Backdrop aria-hidden tabIndex={-1} onPress={(event) => acceptTap(event) && onClose?.()} />
        <Animated.View style={[heightStyle, { transform }]}>
          <Panel
            role='dialog'
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            onKeyDownCapture={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose?.()}
            style={[heightStyle, { paddingBottom: bottomInset + 8 }]}>
            {isFullHeight ? (
              body
            ) : (
              <FormScrollView>
                {body}
                {isFooterInline && footerView}
              </FormScrollView>
            )}
            {!isFooterInline && footerView}
            {onClose && <SheetHandle dragOffset={dragOffset} onDismiss={onClose} />}
          </Panel>
        </Animated.View>
      </Container>
    </FocusScope>
  );
}

/** Takes the focus when the sheet opens, so a screen reader starts with it. */
function SheetTitle({ title }: { title: string }) {
  const titleRef = useRef<View>(null);

  useEffect(() => moveFocus(titleRef), []);

  return (
    <View ref={titleRef} accessible role='heading' aria-level={1} tabIndex={-1} style={NO_OUTLINE}>
      <Text variant='heading'>{title}</Text>
    </View>
  );
}

/** Adds the sheet to the host's stack, handles Android's Back, and returns whether it is on top. */
function useSheetRegistration(onClose = ignoreBack): boolean {
  const sheetId = useId();
  const setOpenSheetIds = useContext(SetOpenSheetsContext);
  const openSheetIds = useContext(OpenSheetsContext);
  const isTopSheet = !openSheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    Keyboard.dismiss();
    // It would cover the sheet's buttons.
    hideToast();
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
  padding-top: 28px;
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Body = styled(ScreenPadding)`
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;

const Footer = styled(Body)`
  padding-top: ${({ theme }) => theme.spacing.list}px;
`;
