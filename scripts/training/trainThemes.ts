import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { THEME_IDS, type ThemeId } from '@/core/guidance/themes';
import { CONCEPT_PATTERNS } from '@/functions/src/guidance/reading/concepts';
import { parseEntry } from '@/functions/src/guidance/reading/grammar/parseEntry';
import { parseTerms } from '@/functions/src/guidance/reading/lexicons/parseTerms';
import {
  rankThemes,
  rankThemesByWords,
  type RankedTheme,
} from '@/functions/src/guidance/reading/rankThemes';
import {
  extractEmbeddingFeatures,
  extractWordFeatures,
} from '@/functions/src/guidance/reading/themeFeatures';
import { isAbuseTheme } from '@/functions/src/guidance/reading/stance';
import type { ThemeModel } from '@/functions/src/guidance/reading/themeModel';
import type { LinearModel } from '@/functions/src/language/linearModel';
import { stemWords, tokenizeWords } from '@/functions/src/language/ngramFeatures';
import { formatRate, printReport } from '../eval/report';
import { resolveFromRoot } from '../support/paths';
import { runScript } from '../support/runScript';
import { isHeldOut } from './publicData';
import { embedWithCache } from './screening/embeddingCache';
import { readExamples } from './screening/sources';
import { trainLinearModel } from './trainLinearModel';

const OUTPUT_PATH = resolveFromRoot('functions/src/guidance/reading/themeModel.generated.json');
const EXAMPLE_DIRECTORIES = ['themes', 'themes-extra'];
const LEXICON_TERM_WEIGHT = 0.3;
/** The abuse classifier's examples outnumber those of any other theme several times. */
const ABUSE_EXAMPLE_WEIGHT = 0.3;

type ThemeExample = { text: string; label: ThemeId; weight: number; embedding: number[] };

async function loadExamples(): Promise<ThemeExample[]> {
  const examples: ThemeExample[] = [];
  for (const label of THEME_IDS) {
    const texts = EXAMPLE_DIRECTORIES.flatMap((directory) => readExamples(directory, `${label}.`));
    if (isAbuseTheme(label)) texts.push(...readExamples(`abuse/${label}`));
    const weight = isAbuseTheme(label) ? ABUSE_EXAMPLE_WEIGHT : 1;
    for (const text of texts) {
      examples.push({ text, label, weight, embedding: await embedWithCache(text) });
    }
  }
  return examples;
}

/** Each plain lexicon term is a weak example, which teaches words that no full example contains. */
function listLexiconExamples() {
  return THEME_IDS.flatMap((label) =>
    Object.values(CONCEPT_PATTERNS[label] ?? {})
      .flatMap(parseTerms)
      .filter((term) => /^[a-z ]+$/.test(term))
      .map((text) => ({ text, label, weight: LEXICON_TERM_WEIGHT }))
  );
}

/** Both classes have the same total weight, although theme sentences are far more numerous. */
function trainSalienceModel(examples: ThemeExample[]): LinearModel {
  const textsByLabel = {
    salient: examples.filter(({ label }) => label !== 'unclear').map(({ text }) => text),
    background: [
      ...examples.filter(({ label }) => label === 'unclear').map(({ text }) => text),
      ...readExamples('themes-extra', 'background.'),
    ],
  };
  const sentenceExamples = Object.entries(textsByLabel).flatMap(([label, texts]) => {
    const sentences = texts.flatMap(parseEntry);
    const weight = examples.length / sentences.length;
    return sentences.map((sentence) => ({
      label,
      weight,
      features: extractWordFeatures([sentence]),
    }));
  });
  return trainLinearModel(sentenceExamples, {
    epochCount: 5,
    learningRate: 0.2,
    minFeatureCount: 3,
    minWeight: 0.2,
  });
}

function trainThemeModel(examples: ThemeExample[]): ThemeModel {
  const wordExamples = [...examples, ...listLexiconExamples()].map((example) => ({
    ...example,
    features: extractWordFeatures(parseEntry(example.text)),
  }));
  const embeddingExamples = examples.map(({ label, embedding }) => ({
    label,
    features: extractEmbeddingFeatures(embedding),
  }));
  // The "unclear" examples include gibberish and other languages.
  const stems = examples
    .filter(({ label }) => label !== 'unclear')
    .flatMap(({ text }) => stemWords(tokenizeWords(text)));
  return {
    wordModel: trainLinearModel(wordExamples, {
      epochCount: 8,
      minFeatureCount: 3,
      minWeight: 0.5,
    }),
    embeddingModel: trainLinearModel(embeddingExamples, { epochCount: 4 }),
    salienceModel: trainSalienceModel(examples),
    vocabulary: [...new Set(stems)].sort().join(' '),
  };
}

function reportHeldOutAccuracy(examples: ThemeExample[]): void {
  const model = trainThemeModel(examples.filter(({ text }) => !isHeldOut(text)));
  const heldOut = examples.filter(({ text, label }) => isHeldOut(text) && !isAbuseTheme(label));
  const rankers: Record<string, (example: ThemeExample) => RankedTheme[]> = {
    'Word model': ({ text }) => rankThemesByWords(model, parseEntry(text)),
    'With the encoder': ({ text, embedding }) => rankThemes(model, parseEntry(text), embedding),
  };
  const rows = Object.entries(rankers).flatMap(([name, rankExample]) => {
    const ranks = heldOut.map((example) =>
      rankExample(example).findIndex(({ theme }) => theme === example.label)
    );
    return [1, 3].map((cutoff) => ({
      measure: `${name}, top ${cutoff}`,
      sampleCount: ranks.length,
      result: formatRate(ranks.filter((rank) => rank < cutoff).length, ranks.length),
    }));
  });
  printReport('Themes of held-out training examples (one label each)', rows);
}

// With --held-out, trains on part of the examples, reports on the rest and writes nothing.
runScript(async () => {
  const { values } = parseArgs({ options: { 'held-out': { type: 'boolean' } } });
  const examples = await loadExamples();
  if (values['held-out']) reportHeldOutAccuracy(examples);
  else writeFileSync(OUTPUT_PATH, `${JSON.stringify(trainThemeModel(examples))}\n`);
});
