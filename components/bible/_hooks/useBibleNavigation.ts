import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { getBook, type BookId } from '@/core/bible/books';
import { formatReference } from '@/core/bible/reference';

export function useBibleNavigation() {
  const navigation = useNavigation();

  /** Pushes even from a reader, so that Back returns to it. A double tap pushes once. */
  function openPassage(reference: string) {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.dispatch(StackActions.push('Reader', { reference }));
  }

  function openBook(bookId: BookId) {
    Keyboard.dismiss();
    if (getBook(bookId).chapterCount === 1) openPassage(formatReference({ bookId, chapter: 1 }));
    else navigation.navigate('BibleBook', { bookId });
  }

  return { openPassage, openBook };
}
