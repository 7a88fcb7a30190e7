import type { NativeSyntheticEvent } from 'react-native';

// React Native declares these props of View in Flow only.
declare module 'react-native' {
  type KeyDownEvent = NativeSyntheticEvent<{ key: string; repeat?: boolean }>;

  interface ViewProps {
    onKeyDown?: (event: KeyDownEvent) => void;
    onKeyDownCapture?: (event: KeyDownEvent) => void;
  }
}
