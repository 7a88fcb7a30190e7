import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useIsKeyboardVisible } from '@/components/_common/_hooks/useIsKeyboardVisible';

/** Returns the `scrollRef` for a Screen that ends in a text field, to keep it above the keyboard. */
export function useScrollToEndOnKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (isKeyboardVisible) scrollRef.current?.scrollToEnd();
  }, [isKeyboardVisible]);

  return scrollRef;
}
