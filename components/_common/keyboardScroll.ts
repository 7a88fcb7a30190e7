import { Platform } from 'react-native';

/** Lets a keyboard scroll content that has no controls. A native scroll view needs no help. */
export const KEYBOARD_SCROLL_PROPS = Platform.select({ web: { tabIndex: 0 as const } });
