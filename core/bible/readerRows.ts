import type { ChapterBlock, HeadingBlock, TextBlock, VerseSegment } from './chapterLayout';

/** A row of at least this many characters ends at the next verse that ends a sentence. */
const PROSE_ROW_TARGET_LENGTH = 1200;
const SENTENCE_END = /[.?!][’”\s]{0,5}$/;

export interface PoetryLine {
  kind: Exclude<TextBlock['kind'], 'paragraph' | 'listItem'>;
  text: string;
}

/** Consecutive poetry lines of one verse. */
export interface PoetryRow {
  type: 'poetry';
  verse: number;
  startsVerse: boolean;
  startsStanza: boolean;
  lines: PoetryLine[];
}

export interface ProseRow {
  type: 'prose';
  isListItem: boolean;
  segments: VerseSegment[];
}

/** The unit that the reader mounts and measures. */
export type ReaderRow = HeadingBlock | PoetryRow | ProseRow;

export function sumTextLengths(segments: VerseSegment[]): number {
  return segments.reduce((total, { text }) => total + text.length, 0);
}

function isRowFull({ segments }: ProseRow): boolean {
  const lastText = segments[segments.length - 1]?.text ?? '';
  return sumTextLengths(segments) >= PROSE_ROW_TARGET_LENGTH && SENTENCE_END.test(lastText);
}

function splitParagraph(block: TextBlock): ProseRow[] {
  const rows: ProseRow[] = [];
  for (const segment of block.segments) {
    const lastRow = rows[rows.length - 1];
    if (lastRow && !isRowFull(lastRow)) {
      lastRow.segments.push(segment);
    } else {
      rows.push({ type: 'prose', isListItem: block.kind === 'listItem', segments: [segment] });
    }
  }
  return rows;
}

function appendPoetry(rows: ReaderRow[], block: TextBlock, kind: PoetryLine['kind']): void {
  block.segments.forEach(({ verse, text, startsVerse }, index) => {
    const lastRow = rows[rows.length - 1];
    const startsStanza = (block.startsStanza && index === 0) || lastRow?.type === 'prose';
    if (lastRow?.type === 'poetry' && lastRow.verse === verse && !startsStanza) {
      lastRow.lines.push({ kind, text });
    } else {
      rows.push({ type: 'poetry', verse, startsVerse, startsStanza, lines: [{ kind, text }] });
    }
  });
}

export function buildReaderRows(blocks: ChapterBlock[]): ReaderRow[] {
  const rows: ReaderRow[] = [];
  for (const block of blocks) {
    if (block.type === 'heading') {
      rows.push(block);
    } else if (block.kind === 'paragraph' || block.kind === 'listItem') {
      rows.push(...splitParagraph(block));
    } else {
      appendPoetry(rows, block, block.kind);
    }
  }
  return rows;
}
