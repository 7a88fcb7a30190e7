import type { ChapterText, HeadingMarker, LayoutMark, TextMarker } from '@/core/bible/bookText';

import type { VerseEntry } from './swordModule';

type Token =
  | { type: 'text'; text: string }
  | { type: 'block'; marker: TextMarker }
  | { type: 'heading'; marker: HeadingMarker; text: string };

// The module drops the space beside a note or a quotation tag, so each becomes a space.
const SEPARATING_MARKUP = /<note\b.*?<\/note>|<\/?q\b[^>]*>/g;
const INLINE_MARKUP = /<\/?(?:w|name)\b[^>]*>|<div type="x-milestone"[^>]*>/g;
const TOKEN = /<(title|speaker)\b([^>]*)>(.*?)<\/\1>|<[^>]*>|[^<]+/g;

const BLOCK_TAGS: [RegExp, TextMarker][] = [
  [/^<div sID="\w+" type="x-p"/, 'p'],
  [/^<item /, 'li'],
  [/^<lb /, 'b'],
  [/^<l level="1" sID/, 'q1'],
  [/^<l level="2" sID/, 'q2'],
  [/^<l sID/, 'qs'],
];

function normalizeSpacing(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.;:!?”’)—])/g, '')
    .replace(/([“‘(—]) /g, '$1')
    .replace(/”(?=[A-Za-z])/g, '” ')
    .trim();
}

function getHeadingMarker(element: string, attributes: string, text: string): HeadingMarker {
  if (element === 'speaker') return 'sp';
  if (!attributes.includes('type="psalm"')) return 'ms';
  return text === text.toUpperCase() ? 'qa' : 'd';
}

function tokenizeMarkup(markup: string): Token[] {
  const blockMarkup = markup.replace(SEPARATING_MARKUP, ' ').replace(INLINE_MARKUP, '');
  return [...blockMarkup.matchAll(TOKEN)].flatMap((match): Token[] => {
    const [source, headingElement, attributes = '', content = ''] = match;
    if (headingElement) {
      const text = normalizeSpacing(content);
      return [
        { type: 'heading', marker: getHeadingMarker(headingElement, attributes, text), text },
      ];
    }
    if (source.startsWith('<')) {
      const marker = BLOCK_TAGS.find(([pattern]) => pattern.test(source))?.[1];
      return marker ? [{ type: 'block', marker }] : [];
    }
    const text = normalizeSpacing(source);
    return text ? [{ type: 'text', text }] : [];
  });
}

/** Converts the tokens that precede a text run. Of several empty blocks, only the last applies. */
function toLayoutMarks(tokens: Token[], verse: number, offset: number): LayoutMark[] {
  const marks = tokens.flatMap((token): LayoutMark[] =>
    token.type === 'heading' ? [[token.marker, verse, offset, token.text]] : []
  );
  const markers = tokens.flatMap((token) => (token.type === 'block' ? [token.marker] : []));
  const startsSection = marks.length > 0 || (verse === 1 && offset === 0);
  if (markers.includes('b') && !startsSection) marks.push(['b', verse, offset]);
  if (markers.length > 0 || startsSection) {
    marks.push([markers.findLast((marker) => marker !== 'b') ?? 'p', verse, offset]);
  }
  return marks;
}

/** Converts the OSIS entries of one chapter, in order, to verse text and layout marks. */
export function parseChapter(entries: Pick<VerseEntry, 'verse' | 'markup'>[]): ChapterText {
  const chapter: ChapterText = { verses: [], marks: [] };
  let pendingTokens: Token[] = [];
  for (const { verse, markup } of entries) {
    let verseText = '';
    for (const token of tokenizeMarkup(markup)) {
      if (token.type !== 'text') {
        pendingTokens.push(token);
        continue;
      }
      if (verse === 0) throw new Error(`Unexpected text before verse 1: "${token.text}"`);
      if (verseText) verseText += ' ';
      chapter.marks.push(...toLayoutMarks(pendingTokens, verse, verseText.length));
      pendingTokens = [];
      verseText += token.text;
    }
    if (verse > 0) chapter.verses.push(verseText || null);
  }
  return chapter;
}
