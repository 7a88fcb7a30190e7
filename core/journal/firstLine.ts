const MAX_FIRST_LINE_LENGTH = 160;

/** Returns the first line that is not blank, shortened without splitting a surrogate pair. */
export function getFirstLine(text: string): string {
  const line = /\S.*/.exec(text)?.[0] ?? '';
  const codePoints = Array.from(line.slice(0, MAX_FIRST_LINE_LENGTH * 2));
  return codePoints.slice(0, MAX_FIRST_LINE_LENGTH).join('').trimEnd();
}
