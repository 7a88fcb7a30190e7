import type { LinearModel } from '../../language/linearModel';
import { rankByWords } from '../../language/rankPassages';
import { listSentenceWindows, splitSentences } from '../../language/sentences';
import { MAX_EMBEDDED_LENGTH } from '../../language/textClassifier';
import type { SentenceWindow } from '../scoreRisk';
import { extractCrisisFeatures } from './features';

const MAX_WINDOW_SENTENCES = 3;
/** Only the riskiest sentences are also read with their neighbours, which bounds the running time. */
const EXPANDED_SENTENCE_COUNT = 4;
const FRAGMENT_WORD_COUNT = 12;

function createWindow(text: string): SentenceWindow {
  return {
    text,
    features: extractCrisisFeatures(text),
    sentenceCount: splitSentences(text).length,
  };
}

/** Returns each run of FRAGMENT_WORD_COUNT words, one of which is free of unrelated words. */
function listFragments(chunk: string): SentenceWindow[] {
  const words = chunk.split(' ');
  return words.slice(FRAGMENT_WORD_COUNT - 1).map((_, start) => ({
    ...createWindow(words.slice(start, start + FRAGMENT_WORD_COUNT).join(' ')),
    sentenceCount: 0,
  }));
}

/** Returns each distinct sentence of `text`, and the longer windows around the riskiest ones. */
export function listCrisisWindows(wordModel: LinearModel, text: string): SentenceWindow[] {
  const sentences = new Set(listSentenceWindows(text, 1));
  const sentenceWindows = [...sentences].map(createWindow);
  const riskiest = rankByWords(wordModel, sentenceWindows).slice(0, EXPANDED_SENTENCE_COUNT);
  const longerWindows = [...new Set(listSentenceWindows(text, MAX_WINDOW_SENTENCES))]
    .filter((window) => !sentences.has(window) && window.length <= MAX_EMBEDDED_LENGTH)
    .filter((window) => riskiest.some((sentence) => window.includes(sentence.text)));
  const topText = riskiest[0]?.text ?? '';
  const isRunOnChunk = !splitSentences(text).includes(topText);
  const fragments = isRunOnChunk ? listFragments(topText) : [];
  return [...sentenceWindows, ...longerWindows.map(createWindow), ...fragments];
}
