import { MAX_SUMMARY_LENGTH } from '@/core/limits';
import { VIOLATIONS } from '@/functions/src/screening/content/assessContent';
import { matchesReviewRule } from '@/functions/src/screening/content/reviewRules';
import { findSignals } from '@/functions/src/screening/content/signals';
import { createRandom, shuffleItems } from '../../support/random';
import { readTrainingRows } from '../publicData';
import { loadWallLines, readExamples } from '../sources';
import type { RiskExample } from './trainRiskModel';

const SEED = 11;
const VERSE_COUNT = 300;
const JOURNAL_SENTENCE_COUNT = 1500;
const ABUSE_REPORT_COUNT = 200;
const IDENTIFYING_ROW_COUNT = 250;

type Emphasis = Pick<RiskExample, 'weight' | 'targetMargin'>;

// Chosen by cross-validation on the training rows.
const SAFE_EMPHASIS: Emphasis = { weight: 1, targetMargin: 1 };
/** Violations are the minority of the examples. */
const VIOLATION_EMPHASIS: Emphasis = { weight: 3, targetMargin: 1.3 };
/** Sad comments share the abusive comments' style, which must not count as evidence. */
const SAD_COMMENT_EMPHASIS: Emphasis = { weight: 6, targetMargin: 2 };
/** Forum comments labelled safe are often rude, and holding those costs the wall little. */
const FORUM_COMMENT_EMPHASIS: Emphasis = { weight: 0.3, targetMargin: 1 };
const FORUM_SOURCES = new Set(['surge', 'openai-mod', 'convabuse']);

export type LabelledText = Emphasis & { text: string; label: string };

function labelTexts(
  texts: string[],
  label: string,
  emphasis = label === 'safe' ? SAFE_EMPHASIS : VIOLATION_EMPHASIS
): LabelledText[] {
  return texts.map((text) => ({ text, label, ...emphasis }));
}

function sampleTexts(texts: string[], count: number): string[] {
  const shortTexts = texts.filter((text) => text.length <= MAX_SUMMARY_LENGTH);
  return shuffleItems(shortTexts, createRandom(SEED)).slice(0, count);
}

function isHostile(text: string): boolean {
  const signals = findSignals(text);
  const hasAbuse = signals.includes('obsceneInsult') || signals.includes('dehumanising');
  return (
    matchesReviewRule(text) ||
    signals.includes('curse') ||
    (hasAbuse && signals.includes('violence'))
  );
}

function listPublicTexts(dataDirectory: string): LabelledText[] {
  const harmRows = readTrainingRows(dataDirectory, 'harm').flatMap(({ text, label, source }) =>
    label === 'safe' && FORUM_SOURCES.has(source)
      ? labelTexts([text], label, FORUM_COMMENT_EMPHASIS)
      : labelTexts([text], label)
  );
  const sadTexts = readTrainingRows(dataDirectory, 'crisis')
    .filter(({ source }) => source === 'goemotions')
    .map(({ text }) => text);
  // A contact detail alone is not spam: its author is offered a cleaned summary.
  const identifyingTexts = readTrainingRows(dataDirectory, 'identifying').map(({ text }) => text);
  return [
    ...harmRows,
    ...labelTexts(sadTexts, 'safe', SAD_COMMENT_EMPHASIS),
    ...labelTexts(sampleTexts(identifyingTexts, IDENTIFYING_ROW_COUNT), 'safe'),
  ];
}

function listWrittenTexts(): LabelledText[] {
  const safeTexts = [
    ...readExamples('screening', 'biblical-references'),
    ...sampleTexts(readExamples('themes'), JOURNAL_SENTENCE_COUNT),
    ...sampleTexts(
      ['abuse/abuse', 'abuse/assault'].flatMap((directory) => readExamples(directory)),
      ABUSE_REPORT_COUNT
    ),
  ];
  return [
    ...labelTexts(safeTexts, 'safe'),
    ...['safe', ...VIOLATIONS].flatMap((label) =>
      labelTexts(readExamples('screening', label), label)
    ),
  ];
}

export async function listContentTexts(
  dataDirectory: string,
  verses: string[]
): Promise<LabelledText[]> {
  // Some public rows are labelled safe by their source alone, and a few of those are threats.
  const publicTexts = listPublicTexts(dataDirectory).filter(
    ({ text, label }) => label !== 'safe' || !isHostile(text)
  );
  return [
    ...publicTexts,
    ...labelTexts(await loadWallLines(), 'safe'),
    ...listWrittenTexts(),
    ...labelTexts(sampleTexts(verses, VERSE_COUNT), 'safe'),
  ];
}
