import {
  createContext,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScroll';

const FIELD_MARGIN = 16;

/** A TextField calls it with its view on focus, and with null on blur. */
export const SetFocusedFieldContext = createContext<(field: View | null) => void>(() => {});

/** Keeps the focused text field in view when the keyboard shrinks the viewport. */
export function FormScrollView({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  function revealFocusedField() {
    const field = focusedFieldRef.current;
    const content = contentRef.current;
    if (!field || !content) return;

    field.measureLayout(content, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewport.current;
      // A field taller than the viewport is aligned by its top.
      const targetOffset = Math.min(top + fieldHeight + FIELD_MARGIN - height, top);
      if (targetOffset > offset) scrollRef.current?.scrollTo({ y: targetOffset });
    });
  }

  function setFocusedField(field: View | null) {
    focusedFieldRef.current = field;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollRef}
      {...KEYBOARD_SCROLL_PROPS}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}>
      <View ref={contentRef} collapsable={false} style={{ flexGrow: 1 }}>
        <SetFocusedFieldContext value={setFocusedField}>{children}</SetFocusedFieldContext>
      </View>
    </ScrollView>
  );
}
