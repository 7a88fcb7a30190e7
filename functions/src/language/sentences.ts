const SENTENCE_BOUNDARY =
  /(?<=[.!?…]["'”’)]?)(?<!\b(?:mr|mrs|ms|dr|st|fr|rev)\.)\s|[\r\n\u2028\u2029]/i;

const MAX_SEGMENT_WORDS = 40;
const CHUNK_WORDS = 24;
const CHUNK_STRIDE = 12;

/** Splits at sentence punctuation and line ends. Sentences are trimmed and never empty. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}

/** Cuts a run-on sentence into overlapping chunks, so any 12 consecutive words share a chunk. */
function splitLongSentence(sentence: string): string[] {
  const words = sentence.split(/\s+/);
  if (words.length <= MAX_SEGMENT_WORDS) return [sentence];
  const chunks: string[] = [];
  for (let start = 0; start + CHUNK_STRIDE < words.length; start += CHUNK_STRIDE) {
    chunks.push(words.slice(start, start + CHUNK_WORDS).join(' '));
  }
  return chunks;
}

/**
 * Returns every run of 1 to `maxSentenceCount` consecutive sentences, so that a classifier can score
 * a short passage without the rest of a long text diluting it. Unpunctuated text is cut by length.
 */
export function listSentenceWindows(text: string, maxSentenceCount = 2): string[] {
  const sentences = splitSentences(text).map(splitLongSentence);
  const windows = sentences.flat();
  for (let size = 2; size <= maxSentenceCount; size++) {
    for (let start = 0; start + size <= sentences.length; start++) {
      const run = sentences.slice(start, start + size).flat();
      // The chunks of a run-on sentence already overlap, so they join no longer window.
      if (run.length === size) windows.push(run.join(' '));
    }
  }
  return windows;
}
