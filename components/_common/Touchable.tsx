import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { showErrorToast } from './toast';

export type TouchableProps = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  /** The accessible name. */
  label: string;
  /** If it returns a promise, presses are ignored until that settles, and a rejection is shown. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a name, pressed feedback and a guard against double taps. */
export function Touchable({ label, onPress, style, role = 'button', ...props }: TouchableProps) {
  const isRunning = useRef(false);

  async function handlePress() {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await onPress();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
