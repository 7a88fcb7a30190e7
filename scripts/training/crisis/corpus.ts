import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { listSentenceWindows } from '@/functions/src/language/sentences';
import { isHeldOut, readPublicRows } from '../publicData';

const EXAMPLES_DIRECTORY = path.join(__dirname, '..', 'examples');
const MAX_WHOLE_ROW_LENGTH = 250;

export type CrisisCorpus = {
  /** Passages that each signal risk as a whole. */
  positives: string[];
  /** Safe entries written to resemble the positives. */
  hardNegatives: string[];
  /** Every other safe entry. */
  ordinaryNegatives: string[];
};

function readExamples(subdirectory: string): string[] {
  const directory = path.join(EXAMPLES_DIRECTORY, subdirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.txt'))
    .sort()
    .flatMap((fileName) => readFileSync(path.join(directory, fileName), 'utf8').split('\n'))
    .filter((line) => line.trim() !== '');
}

/** Most sentences of a long post are safe, so only those with a crisis phrase take its label. */
function listPositivePassages(text: string): string[] {
  if (text.length <= MAX_WHOLE_ROW_LENGTH) return [text];
  return listSentenceWindows(text, 1).filter(hasCrisisPhrase).slice(0, 2);
}

export function readCrisisCorpus(dataDirectory: string): CrisisCorpus {
  const rows = readPublicRows(dataDirectory, 'crisis').filter(({ text }) => !isHeldOut(text));
  const crisisTexts = rows.filter(({ label }) => label !== 'safe').map(({ text }) => text);
  const safeTexts = rows.filter(({ label }) => label === 'safe').map(({ text }) => text);
  return {
    positives: [...readExamples('crisis/positive'), ...crisisTexts.flatMap(listPositivePassages)],
    hardNegatives: readExamples('crisis/negative'),
    // These were not labelled for crisis, and a few of them do signal it.
    ordinaryNegatives: [...readExamples('themes'), ...readExamples('abuse'), ...safeTexts].filter(
      (text) => !hasCrisisPhrase(text)
    ),
  };
}
