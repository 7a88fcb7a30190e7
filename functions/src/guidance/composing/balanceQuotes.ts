const CLOSING_MARKS = new Map([
  ['“', '”'],
  ['‘', '’'],
]);
const OPENING_MARKS = new Map([...CLOSING_MARKS].map(([opening, closing]) => [closing, opening]));

// A right single quotation mark after a letter is an apostrophe.
const QUOTATION_MARK = /[“”‘]|(?<!\p{L})’/gu;

/**
 * Adds the quotation marks that an excerpt lacks because a speech starts or ends outside it.
 * Marks are only added at the ends, so the result always contains `excerpt` unchanged.
 */
export function balanceQuotes(excerpt: string): string {
  const missingOpeningMarks: string[] = [];
  const missingClosingMarks: string[] = [];
  for (const mark of excerpt.match(QUOTATION_MARK) ?? []) {
    const closingMark = CLOSING_MARKS.get(mark);
    if (closingMark) {
      // A speech repeats its opening mark at each new paragraph, but closes only once.
      if (missingClosingMarks[0] !== closingMark) missingClosingMarks.unshift(closingMark);
    } else if (missingClosingMarks[0] === mark) {
      missingClosingMarks.shift();
    } else {
      missingOpeningMarks.unshift(OPENING_MARKS.get(mark) ?? '');
    }
  }
  return [...missingOpeningMarks, excerpt, ...missingClosingMarks].join('');
}
