import { useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type KeyDownEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useAcceptTap } from './DoubleTapGuard';
import { LastPressedControlContext } from './FocusScope';
import { showErrorToast } from './toast';

export type TouchableProps = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  /** The accessible name. */
  label: string;
  /** If it returns a promise, presses are ignored until that settles, and a rejection is shown. */
  onPress: () => unknown;
  /** Accepts taps in quick succession, as a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a name, pressed feedback and a guard against double taps. */
export function Touchable({
  label,
  onPress,
  isRepeatable,
  style,
  role = 'button',
  ...props
}: TouchableProps) {
  const isRunning = useRef(false);
  const controlRef = useRef<View>(null);
  const lastPressedRef = useContext(LastPressedControlContext);
  const acceptTap = useAcceptTap();

  async function handlePress(event?: GestureResponderEvent) {
    if (!isRepeatable && !acceptTap(event)) return;
    if (isRunning.current) return;
    isRunning.current = true;
    if (lastPressedRef) lastPressedRef.current = controlRef;
    try {
      await onPress();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunning.current = false;
    }
  }

  // Pressable handles Space for the button role only.
  function handleKeyDown(event: KeyDownEvent) {
    if (event.nativeEvent.key !== ' ' || role === 'button') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat && !props.disabled) void handlePress();
  }

  return (
    <Pressable
      ref={controlRef}
      role={role}
      aria-label={label}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
