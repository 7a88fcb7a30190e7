import type { ChapterText, LayoutMark } from './bookText';

const HEADING_KINDS = {
  d: 'psalmTitle',
  qa: 'acrosticLetter',
  sp: 'speaker',
  ms: 'division',
} as const;

const TEXT_KINDS = {
  p: 'paragraph',
  li: 'listItem',
  q1: 'poetryLine',
  q2: 'indentedPoetryLine',
  qs: 'selah',
} as const;

/** The part of one verse that lies in one block. */
export interface VerseSegment {
  verse: number;
  text: string;
  /** True for the segment that carries the verse number. */
  startsVerse: boolean;
}

export interface HeadingBlock {
  type: 'heading';
  kind: (typeof HEADING_KINDS)[keyof typeof HEADING_KINDS];
  text: string;
}

export interface TextBlock {
  type: 'text';
  kind: (typeof TEXT_KINDS)[keyof typeof TEXT_KINDS];
  /** True when a stanza break precedes the block. */
  startsStanza: boolean;
  /** Trimmed, so a renderer separates them with a space. */
  segments: VerseSegment[];
}

export type ChapterBlock = HeadingBlock | TextBlock;

function sliceSegments(
  verses: ChapterText['verses'],
  [, startVerse, startOffset]: LayoutMark,
  nextMark: LayoutMark | undefined
): VerseSegment[] {
  const [, endVerse = verses.length, endOffset] = nextMark ?? [];
  const segments: VerseSegment[] = [];
  for (let verse = startVerse; verse <= endVerse; verse++) {
    const start = verse === startVerse ? startOffset : 0;
    const end = verse === endVerse ? endOffset : undefined;
    const text = verses[verse - 1]?.slice(start, end).trim();
    if (text) segments.push({ verse, text, startsVerse: start === 0 });
  }
  return segments;
}

/** Returns the chapter's headings, paragraphs and poetry lines in reading order. */
export function layOutChapter({ verses, marks }: ChapterText): ChapterBlock[] {
  return marks.flatMap((mark, index): ChapterBlock[] => {
    if (mark.length === 4) {
      const [marker, , , text] = mark;
      return [{ type: 'heading', kind: HEADING_KINDS[marker], text }];
    }
    const [marker] = mark;
    if (marker === 'b') return [];
    return [
      {
        type: 'text',
        kind: TEXT_KINDS[marker],
        startsStanza: marks[index - 1]?.[0] === 'b',
        segments: sliceSegments(verses, mark, marks[index + 1]),
      },
    ];
  });
}
