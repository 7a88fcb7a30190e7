import { useRef, useState } from 'react';
import type { GestureResponderHandlers, PressableProps } from 'react-native';
import { PRESS_FEEDBACK_DELAY_MS, type VerseControls } from '../verseControls';

/**
 * Lets one Pressable serve every verse of a paragraph. During responder negotiation the container
 * clears the touched verse, the span under the finger sets it, and both decline the gesture.
 */
export function useVersePress({ selectVerse, addNote }: VerseControls) {
  const touchedVerse = useRef<number | null>(null);
  const [pressedVerse, setPressedVerse] = useState<number | null>(null);

  function recordTouch(verse: number | null): false {
    touchedVerse.current = verse;
    return false;
  }

  function getSpanProps(verse: number): GestureResponderHandlers {
    return { onStartShouldSetResponder: () => recordTouch(verse) };
  }

  const containerProps: GestureResponderHandlers = {
    onStartShouldSetResponderCapture: () => recordTouch(null),
  };

  const pressableProps: PressableProps = {
    onPressIn: () => setPressedVerse(touchedVerse.current),
    onPressOut: () => setPressedVerse(null),
    onPress: () => touchedVerse.current !== null && selectVerse(touchedVerse.current),
    onLongPress: () => touchedVerse.current !== null && addNote(touchedVerse.current),
    unstable_pressDelay: PRESS_FEEDBACK_DELAY_MS,
  };

  return { pressedVerse, pressableProps, containerProps, getSpanProps };
}
