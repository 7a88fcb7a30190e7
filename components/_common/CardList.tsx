import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScroll';
import { Column } from './layout';

/** FlashList's default on a phone. In a browser its default is twice this. */
const DRAW_DISTANCE = 250;

type CardListProps<Item> = FlashListProps<Item> & {
  /** Scrolls with the list, and also shows above `placeholder`. */
  header?: ReactNode;
  /** The loading, error or empty state, shown while there are no items. */
  placeholder?: ReactNode;
  /** A change scrolls to the top. Unlike a change of `key`, it keeps the mounted rows. */
  scrollResetKey?: string;
};

/** A virtualized list for a `fixed` Screen. A second tap on its tab scrolls it to the top. */
export function CardList<Item>({
  header,
  placeholder,
  scrollResetKey,
  ...props
}: CardListProps<Item>) {
  const { spacing } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useLayoutEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToTop();
  }, [scrollResetKey]);
  const padding = { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen };

  // FlashList cannot stretch its own empty component to the available height.
  if (!props.data?.length) {
    return (
      <ScrollView
        {...KEYBOARD_SCROLL_PROPS}
        keyboardShouldPersistTaps='handled'
        refreshControl={props.refreshControl}
        contentContainerStyle={{ ...padding, flexGrow: 1, gap: spacing.list }}>
        {header}
        {placeholder}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      {...KEYBOARD_SCROLL_PROPS}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      // Otherwise an item added at the top would start out above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <Header $gap='list'>{header}</Header> : null}
      {...props}
    />
  );
}

function ItemSeparator() {
  return <Gap />;
}

const Gap = styled.View`
  height: ${({ theme }) => theme.spacing.list}px;
`;

const Header = styled(Column)`
  padding-bottom: ${({ theme }) => theme.spacing.list}px;
`;
