/** An upper bound on the mean character width of a run of words, as a fraction of the font size. */
const MAX_CHARACTER_WIDTH = 0.56;

/**
 * Splits a line of poetry wherever it could wrap: the words that are sure to fit in `lineWidth`
 * form the first chunk, and each later word is a chunk of its own.
 */
export function splitPoetryLine(text: string, lineWidth: number, fontSize: number): string[] {
  const fittingLength = Math.floor(lineWidth / (fontSize * MAX_CHARACTER_WIDTH));
  if (text.length <= fittingLength) return [text];
  const breakIndex = text.lastIndexOf(' ', fittingLength);
  const laterWords = text.slice(breakIndex + 1).split(' ');
  return breakIndex < 0 ? laterWords : [text.slice(0, breakIndex), ...laterWords];
}
