import { MAX_SUMMARY_LENGTH } from '@/core/limits';
import type { LinearModel } from '@/functions/src/language/linearModel';
import { extractContentFeatures } from '@/functions/src/screening/content/contentFeatures';
import { createRandom, shuffleItems } from '../../support/random';
import { trainLinearModel, type TrainingExample } from '../trainLinearModel';
import { embedWithCache } from './embeddingCache';
import { readExamples, readTrainingRows } from './sources';

const SEED = 11;
const VERSE_COUNT = 300;
const JOURNAL_SENTENCE_COUNT = 1500;
const IDENTIFYING_ROW_COUNT = 250;

/** Violations are the minority of the examples. */
const VIOLATION_WEIGHT = 2;
/** Forum comments labelled safe are often rude, and holding those costs the wall little. */
const FORUM_COMMENT_WEIGHT = 0.4;
const FORUM_SOURCES = new Set(['surge', 'openai-mod', 'convabuse']);

type LabelledText = { text: string; label: string; weight: number };

function labelTexts(texts: string[], label: string): LabelledText[] {
  return texts.map((text) => ({ text, label, weight: label === 'safe' ? 1 : VIOLATION_WEIGHT }));
}

function sampleTexts(texts: string[], count: number): string[] {
  const shortTexts = texts.filter((text) => text.length <= MAX_SUMMARY_LENGTH);
  return shuffleItems(shortTexts, createRandom(SEED)).slice(0, count);
}

function listPublicTexts(dataDirectory: string): LabelledText[] {
  const harmRows = readTrainingRows(dataDirectory, 'harm').flatMap(({ text, label, source }) =>
    label === 'safe' && FORUM_SOURCES.has(source)
      ? [{ text, label, weight: FORUM_COMMENT_WEIGHT }]
      : labelTexts([text], label)
  );
  const sadTexts = readTrainingRows(dataDirectory, 'crisis')
    .filter(({ source }) => source === 'goemotions')
    .map(({ text }) => text);
  // A contact detail alone is not spam: its author is offered a cleaned summary.
  const identifyingTexts = readTrainingRows(dataDirectory, 'identifying').map(({ text }) => text);
  return [
    ...harmRows,
    ...labelTexts([...sadTexts, ...sampleTexts(identifyingTexts, IDENTIFYING_ROW_COUNT)], 'safe'),
  ];
}

function listWrittenTexts(): LabelledText[] {
  const safeTexts = [
    ...readExamples('screening', 'biblical-references'),
    ...sampleTexts(readExamples('themes'), JOURNAL_SENTENCE_COUNT),
  ];
  return [
    ...labelTexts(safeTexts, 'safe'),
    ...['safe', 'harmful', 'sexual', 'spam'].flatMap((label) =>
      labelTexts(readExamples('screening', label), label)
    ),
  ];
}

export function listContentTexts(dataDirectory: string, verses: string[]): LabelledText[] {
  return [
    ...listPublicTexts(dataDirectory),
    ...listWrittenTexts(),
    ...labelTexts(sampleTexts(verses, VERSE_COUNT), 'safe'),
  ];
}

/** Trains the model that labels a summary safe, harmful, sexual or spam. */
export async function trainContentModel(texts: LabelledText[]): Promise<LinearModel> {
  const examples: TrainingExample[] = [];
  for (const { text, label, weight } of texts) {
    const features = extractContentFeatures(text, await embedWithCache(text));
    examples.push({ features, label, weight });
  }
  return trainLinearModel(examples, { epochCount: 10, learningRate: 0.2, minWeight: 0.05 });
}
