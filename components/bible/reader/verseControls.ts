import type { TextStyle } from 'react-native';
import type { TouchableProps } from '@/components/_common/Touchable';

/** Prevents pressed feedback when a touch becomes a scroll. */
export const PRESS_FEEDBACK_DELAY_MS = 90;

export type ScriptureStyle = TextStyle & { fontSize: number; lineHeight: number };

/** The state and actions of the open chapter's verses, by verse number. */
export type VerseControls = {
  isMarked: (verse: number) => boolean;
  hasNote: (verse: number) => boolean;
  selectVerse: (verse: number) => void;
  addNote: (verse: number) => void;
};

/** Returns the props of the button that represents `verse`, for touch and for screen readers. */
export function getVerseButtonProps(
  controls: VerseControls,
  verse: number,
  text: string
): TouchableProps {
  const selectVerse = () => controls.selectVerse(verse);
  const addNote = () => controls.addNote(verse);
  return {
    label: `Verse ${verse}${controls.hasNote(verse) ? ', has a note' : ''}. ${text}`,
    accessibilityState: { selected: controls.isMarked(verse) },
    accessibilityActions: [{ name: 'longpress', label: 'Add a note' }],
    onAccessibilityAction: addNote,
    onAccessibilityTap: selectVerse,
    onPress: selectVerse,
    onLongPress: addNote,
    unstable_pressDelay: PRESS_FEEDBACK_DELAY_MS,
  };
}
