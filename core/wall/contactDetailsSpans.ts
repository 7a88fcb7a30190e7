import { foldText } from '../text/foldText';

/** UTF-16 offsets into a text; `end` is exclusive. */
export type Span = { start: number; end: number };

/** Returns the span of every match. Each pattern must have the global flag. */
export function findMatches(text: string, patterns: RegExp[]): Span[] {
  return patterns.flatMap((pattern) =>
    [...text.matchAll(pattern)].map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
    }))
  );
}

export function labelSpans<Kind extends string>(
  kind: Kind,
  spans: Span[]
): (Span & { kind: Kind })[] {
  return spans.map((span) => ({ kind, ...span }));
}

/** Sorts spans and joins those that overlap. A joined span keeps the fields of its first part. */
export function mergeSpans<Item extends Span>(spans: Item[]): Item[] {
  const sorted = [...spans].sort((left, right) => left.start - right.start || right.end - left.end);
  const merged: Item[] = [];
  for (const span of sorted) {
    const previous = merged[merged.length - 1];
    if (previous && span.start < previous.end) previous.end = Math.max(previous.end, span.end);
    else merged.push({ ...span });
  }
  return merged;
}

export function foldKeepingCase(text: string): string {
  return Array.from(text, (character) =>
    character === character.toLowerCase() ? foldText(character) : foldText(character).toUpperCase()
  ).join('');
}

/**
 * Runs `findSpans` on a folded copy of `text` that keeps its letter case, and maps the spans back.
 * Accents, full-width digits and invisible characters therefore cannot hide a match.
 */
export function findInFoldedText<Item extends Span>(
  text: string,
  findSpans: (foldedText: string) => Item[]
): Item[] {
  let foldedText = '';
  let offset = 0;
  const sourceOffsets: number[] = [];
  for (const character of text) {
    foldedText += foldKeepingCase(character);
    while (sourceOffsets.length < foldedText.length) sourceOffsets.push(offset);
    offset += character.length;
  }
  return findSpans(foldedText).map((span) => {
    // One source character can fold to several; a span covers all of it.
    let end = span.end;
    while (end < sourceOffsets.length && sourceOffsets[end] === sourceOffsets[end - 1]) end++;
    return { ...span, start: sourceOffsets[span.start] ?? 0, end: sourceOffsets[end] ?? offset };
  });
}
