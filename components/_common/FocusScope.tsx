import { createContext, useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type HostInstance, type ViewProps } from 'react-native';
import { InertView } from './InertView';

// VoiceOver and TalkBack ignore a view that is not yet in the native accessibility tree.
const SCREEN_READER_DELAY_MS = 250;

/** A ref rather than the view, because React clears it when the control unmounts. */
type ControlRef = RefObject<HostInstance | null>;

export const LastPressedControlContext = createContext<RefObject<ControlRef | null> | null>(null);

/** Content that a sheet can cover. When it closes, focus returns to the last pressed control. */
export function FocusScope({ isCovered, ...props }: ViewProps & { isCovered: boolean }) {
  const lastPressedRef = useRef<ControlRef>(null);

  useEffect(() => {
    if (!isCovered && lastPressedRef.current) return moveFocus(lastPressedRef.current);
  }, [isCovered]);

  return (
    <LastPressedControlContext value={lastPressedRef}>
      <InertView isInert={isCovered} {...props} />
    </LastPressedControlContext>
  );
}

/** Moves the focus of the keyboard and of the screen reader. Returns a function that cancels it. */
export function moveFocus(targetRef: ControlRef): () => void {
  targetRef.current?.focus();
  const timer = setTimeout(() => {
    if (targetRef.current && Platform.OS !== 'web') {
      AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
    }
  }, SCREEN_READER_DELAY_MS);
  return () => clearTimeout(timer);
}
