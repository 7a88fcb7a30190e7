import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { ChapterRow } from '@/components/bible/reader/ChapterRow';
import { lightTheme } from '@/context/theme/tokens';

const PROSE_ROW = {
  type: 'prose',
  segments: [
    { verse: 1, text: 'First.', startsVerse: true },
    { verse: 2, text: 'Second.', startsVerse: true },
  ],
};
const POETRY_ROW = {
  type: 'poetry',
  verse: 2,
  startsVerse: true,
  lines: [{ kind: 'poetryLine', text: 'Second.' }],
};

function renderRow(row) {
  const controls = {
    isMarked: () => false,
    hasNote: () => false,
    selectVerse: jest.fn(),
    addNote: jest.fn(),
  };
  const textStyle = { fontSize: 18, lineHeight: 29 };
  render(
    <ThemeProvider theme={lightTheme}>
      <ChapterRow row={row} textStyle={textStyle} controls={controls} onHeightChange={jest.fn()} />
    </ThemeProvider>
  );
  return controls;
}

const getSecondVerse = () => screen.getByRole('button', { name: 'Verse 2. Second.' });

describe.each([PROSE_ROW, POETRY_ROW])('with a screen reader, in $type', (row) => {
  test('activating a verse selects it', () => {
    const { selectVerse } = renderRow(row);
    fireEvent(getSecondVerse(), 'accessibilityTap');
    expect(selectVerse.mock.calls).toEqual([[2]]);
  });

  test('the long-press action adds a note', () => {
    const { addNote } = renderRow(row);
    fireEvent(getSecondVerse(), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    expect(addNote.mock.calls).toEqual([[2]]);
  });
});

test('a screen reader does not read a paragraph in addition to its verses', () => {
  renderRow(PROSE_ROW);
  expect(screen.queryByText(/First/)).toBeNull();
});
