import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FeatureVector, LinearModel } from '@/functions/src/language/linearModel';
import { extractAbuseWindows } from '@/functions/src/safety/abuseFeatures';
import { findTopWindow } from '@/functions/src/safety/scoreAbuse';
import { createRandom } from '../support/random';
import { trainLinearModel, type TrainingExample } from './trainLinearModel';

const EXAMPLES_DIRECTORY = path.join(__dirname, 'examples');
const OUTPUT_PATH = path.join(__dirname, '../../functions/src/safety/abuseModel.generated.json');

const POSITIVE_LABELS = ['abuse', 'assault'];
const NEGATIVE_LABEL = 'none';
const THEME_DIRECTORIES = ['themes', 'themes-extra'];

/** Offsets the larger number of negatives. */
const POSITIVE_WEIGHT = 2;
const TRAINING_OPTIONS = { epochCount: 4, learningRate: 0.2, minWeight: 0.12 };
/** Features of fewer entries are dropped. The trainer's own count is per window, and windows overlap. */
const MIN_ENTRY_COUNT = 5;
const PADDING_SEED = 9;
/** The share of padded examples that are joined into one long sentence. */
const RUN_ON_FRACTION = 0.3;

type LabelledText = { text: string; label: string };
type Entry = { windows: FeatureVector[]; label: string; weight: number };

/** Reads one example per line from each file. `getLabel` receives the file's base name. */
function readExamples(directory: string, getLabel: (baseName: string) => string): LabelledText[] {
  const directoryPath = path.join(EXAMPLES_DIRECTORY, directory);
  return readdirSync(directoryPath)
    .sort()
    .flatMap((fileName) => {
      const label = getLabel(path.parse(fileName).name);
      const lines = readFileSync(path.join(directoryPath, fileName), 'utf8').trim().split('\n');
      return lines.map((text) => ({ text, label }));
    });
}

function readAllExamples(): LabelledText[] {
  const getThemeLabel = (theme: string) =>
    POSITIVE_LABELS.includes(theme) ? theme : NEGATIVE_LABEL;
  return [
    ...[...POSITIVE_LABELS, NEGATIVE_LABEL].flatMap((label) =>
      readExamples(`abuse/${label}`, () => label)
    ),
    ...THEME_DIRECTORIES.flatMap((directory) => readExamples(directory, getThemeLabel)),
  ];
}

/** Puts examples between unrelated negatives, so that the model learns to ignore surrounding text. */
function padExamples(examples: LabelledText[]): LabelledText[] {
  const random = createRandom(PADDING_SEED);
  const negatives = examples.filter(({ label }) => label === NEGATIVE_LABEL);
  const pickPadding = () => negatives[Math.floor(random() * negatives.length)]?.text;
  return examples.map(({ text, label }) => {
    const paddedText = [pickPadding(), text, pickPadding()].join('\n');
    const isRunOn = random() < RUN_ON_FRACTION;
    return { text: isRunOn ? paddedText.replace(/\.?\n/g, ' and ') : paddedText, label };
  });
}

function extractEntries(examples: LabelledText[]): Entry[] {
  return examples
    .map(({ text, label }) => ({
      windows: extractAbuseWindows(text),
      label,
      weight: label === NEGATIVE_LABEL ? 1 : POSITIVE_WEIGHT,
    }))
    .filter(({ windows }) => windows.length > 0);
}

function removeRareFeatures(entries: Entry[], referenceEntries: Entry[]): Entry[] {
  const entryCounts = new Map<string, number>();
  for (const { windows } of referenceEntries) {
    for (const name of new Set(windows.flatMap((features) => [...features.keys()]))) {
      entryCounts.set(name, (entryCounts.get(name) ?? 0) + 1);
    }
  }
  const filterFeatures = (features: FeatureVector) =>
    new Map([...features].filter(([name]) => (entryCounts.get(name) ?? 0) >= MIN_ENTRY_COUNT));
  return entries.map((entry) => ({ ...entry, windows: entry.windows.map(filterFeatures) }));
}

/** Every window of a negative is negative. Of a positive, only the longest is known to be positive. */
function listWindowExamples({ windows, label, weight }: Entry): TrainingExample[] {
  const selected = label === NEGATIVE_LABEL ? windows : windows.slice(-1);
  return selected.map((features) => ({
    features,
    label,
    weight: weight / Math.sqrt(selected.length),
  }));
}

/** Trains twice: the second pass adds each entry's top window, the one that decides at run time. */
function trainAbuseModel(examples: LabelledText[]): LinearModel {
  const unfilteredEntries = extractEntries(examples);
  const entries = removeRareFeatures(unfilteredEntries, unfilteredEntries);
  const paddedEntries = removeRareFeatures(
    extractEntries(padExamples(examples)),
    unfilteredEntries
  );
  const windowExamples = entries.flatMap(listWindowExamples);
  const firstModel = trainLinearModel(windowExamples, TRAINING_OPTIONS);
  const selectTopWindow = ({ windows, label, weight }: Entry): TrainingExample => ({
    features: findTopWindow(firstModel, windows).features,
    label,
    weight,
  });
  const topWindowExamples = [...entries, ...paddedEntries].map(selectTopWindow);
  return trainLinearModel([...windowExamples, ...topWindowExamples], TRAINING_OPTIONS);
}

const examples = readAllExamples();
const model = trainAbuseModel(examples);
writeFileSync(OUTPUT_PATH, JSON.stringify(model));
console.log(
  `Trained on ${examples.length} examples: ${Object.keys(model.weights).length} features`
);
