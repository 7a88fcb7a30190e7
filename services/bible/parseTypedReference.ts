import type { bcv_parser as Parser } from 'bible-passage-reference-parser';

import { isBookId, type BookId } from '@/core/bible/books';
import { parseOsisReference } from '@/core/bible/osis';
import { createReference, type PassageReference } from '@/core/bible/reference';
import { foldText } from '@/core/text/foldText';

/** The syntax of the input. Its chapter and verse numbers are not yet checked. */
export type ParsedInput =
  | { kind: 'references'; references: PassageReference[] }
  | { kind: 'book'; bookId: BookId }
  | { kind: 'notReference' };

// Without a chapter these abbreviations are ordinary words: "is", "am", "son".
const ORDINARY_WORD = /^([a-z]{1,2}|sons?|palms?|levi|act|mat)$/;

// The parser rejects 0 and very large numbers. This form recovers them for the error result.
const NUMBERED_REFERENCE = /^(\d? ?[a-z][a-z .]*)(\d+)(?:[ :.]+(\d+))?(?: ?- ?(\d+))?$/;

let cachedParser: Parser | undefined;

async function loadParser(): Promise<Parser> {
  // The package's CommonJS build redeclares `module`, so under Metro it exports nothing.
  const [{ bcv_parser }, english] = await Promise.all([
    import('bible-passage-reference-parser/esm/bcv_parser.js'),
    import('bible-passage-reference-parser/esm/lang/en.js'),
  ]);
  cachedParser ??= new bcv_parser(english).set_options({
    // The parser would clamp a range to its own versification, which is not this translation's.
    passage_existence_strategy: 'b',
    osis_compaction_strategy: 'bc',
    book_alone_strategy: 'first_chapter',
    captive_end_digits_strategy: 'include',
  });
  return cachedParser;
}

function normalizeInput(input: string): string {
  const text = foldText(input)
    .replace(/[\s()[\]"']+/g, ' ')
    .replace(/^ |[ .,:;?!-]+$/g, '')
    .replace(/^(the )?book of | web$/g, '');
  // A semicolon between the only two numbers is a mistyped colon: "John 3;16".
  return text.replace(/^(\d?\D+\d+);(\d+(?:-\d+)?)$/, '$1:$2');
}

/** Returns OSIS only if all of `text` is a reference, so "I am 5 years sober" is not Amos 5. */
function parseWholeText(parser: Parser, text: string): string | null {
  parser.parse(text);
  const [match] = parser.osis_and_indices();
  return match?.indices[0] === 0 && match.indices[1] === text.length ? match.osis : null;
}

function parseBookName(parser: Parser, text: string): BookId | null {
  const [bookId = ''] = parseWholeText(parser, text)?.split('.') ?? [];
  return isBookId(bookId) ? bookId : null;
}

/** A range across books becomes its two ends, because a passage lies within one book. */
function toReferences(osis: string): PassageReference[] {
  const reference = parseOsisReference(osis);
  return reference ? [reference] : osis.split('-').flatMap((end) => parseOsisReference(end) ?? []);
}

function parseNumberedReference(parser: Parser, text: string): PassageReference[] {
  const [, bookName, chapter, verse, rangeEnd] = NUMBERED_REFERENCE.exec(text) ?? [];
  const bookId = bookName && parseBookName(parser, normalizeInput(bookName));
  if (!bookId) return [];
  const start = { chapter: Number(chapter), verse: verse ? Number(verse) : undefined };
  if (!rangeEnd) return [createReference(bookId, start)];
  const end = verse ? { ...start, verse: Number(rangeEnd) } : { chapter: Number(rangeEnd) };
  return [createReference(bookId, start, end)];
}

export async function parseTypedReference(input: string): Promise<ParsedInput> {
  const parser = await loadParser();
  const text = normalizeInput(input);
  const osis = parseWholeText(parser, text);

  if (osis && parser.parsed_entities()[0]?.entities[0]?.type === 'b') {
    const bookId = !ORDINARY_WORD.test(text) && parseBookName(parser, text);
    return bookId ? { kind: 'book', bookId } : { kind: 'notReference' };
  }
  const references = osis?.split(',').flatMap(toReferences) ?? parseNumberedReference(parser, text);
  return references.length > 0 ? { kind: 'references', references } : { kind: 'notReference' };
}
