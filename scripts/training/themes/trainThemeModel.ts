import { THEME_IDS } from '@/core/guidance/themes';
import { CONCEPT_PATTERNS } from '@/functions/src/guidance/reading/concepts';
import { parseEntry } from '@/functions/src/guidance/reading/grammar/parseEntry';
import { parseTerms } from '@/functions/src/guidance/reading/lexicons/parseTerms';
import { extractWordFeatures } from '@/functions/src/guidance/reading/themeFeatures';
import type { StoredThemeModel } from '@/functions/src/guidance/reading/themeModel';
import { stemWords, tokenizeWords } from '@/functions/src/language/ngramFeatures';
import { NEGATIVE_LABEL } from '@/functions/src/language/rankPassages';
import { splitSentences } from '@/functions/src/language/sentences';
import type { StoredTextClassifier } from '@/functions/src/language/textClassifier';
import { embedExamples } from '../embedExamples';
import { labelExamples, readExamples, readThemeExamples, type TextExample } from '../sources';
import { trainEmbeddingModel } from '../trainEmbeddingModel';
import { trainLinearModel, type TrainingExample } from '../trainLinearModel';

/** Every theme has this total weight, so that none is favoured for having more examples. */
const THEME_WEIGHT = 380;
/** The total weight of the salient sentences, and also that of the background sentences. */
const SALIENCE_CLASS_WEIGHT = 4000;
const LEXICON_TERM_WEIGHT = 0.3;
const WORD_MODEL_OPTIONS = { epochCount: 10, dropoutRate: 0.3, minFeatureCount: 3 };

function labelWithTotalWeight(texts: string[], label: string, totalWeight: number): TextExample[] {
  return labelExamples(texts, label, totalWeight / texts.length);
}

function toWordExample({ text, label, weight }: TextExample): TrainingExample {
  return { features: extractWordFeatures(parseEntry(text)), label, weight };
}

/** Each plain lexicon term is a weak example, which teaches words that no full example contains. */
function listLexiconExamples(): TextExample[] {
  return THEME_IDS.flatMap((theme) => {
    const terms = Object.values(CONCEPT_PATTERNS[theme] ?? {}).flatMap(parseTerms);
    const plainTerms = terms.filter((term) => /^[a-z ]+$/.test(term));
    return labelExamples(plainTerms, theme, LEXICON_TERM_WEIGHT);
  });
}

async function trainThemeClassifier(): Promise<StoredTextClassifier> {
  const examples = THEME_IDS.flatMap((theme) =>
    labelWithTotalWeight(readThemeExamples(theme), theme, THEME_WEIGHT)
  );
  const embeddingModel = trainEmbeddingModel(await embedExamples(examples), {
    hiddenSize: 256,
    epochCount: 12,
  });
  const wordExamples = [...examples, ...listLexiconExamples()].map(toWordExample);
  const wordModel = trainLinearModel(wordExamples, { ...WORD_MODEL_OPTIONS, minWeight: 0.55 });
  return { wordModel, embeddingModel };
}

async function trainSalienceClassifier(salientTexts: string[]): Promise<StoredTextClassifier> {
  const backgroundTexts = [...readExamples('background'), ...readThemeExamples('unclear')];
  const listExamples = (salientSentences: string[]) => [
    ...labelWithTotalWeight(salientSentences, 'salient', SALIENCE_CLASS_WEIGHT),
    ...labelWithTotalWeight(backgroundTexts, NEGATIVE_LABEL, SALIENCE_CLASS_WEIGHT),
  ];
  const wordExamples = listExamples(salientTexts.flatMap(splitSentences)).map(toWordExample);
  // These are already embedded for the theme classifier.
  const singleSentences = salientTexts.filter((text) => splitSentences(text).length === 1);
  const embeddingExamples = await embedExamples(listExamples(singleSentences));
  return {
    wordModel: trainLinearModel(wordExamples, { ...WORD_MODEL_OPTIONS, minWeight: 0.15 }),
    embeddingModel: trainEmbeddingModel(embeddingExamples, { hiddenSize: 32 }),
  };
}

export async function trainThemeModel(): Promise<StoredThemeModel> {
  // The "unclear" examples include gibberish and other languages.
  const salientTexts = THEME_IDS.filter((theme) => theme !== 'unclear').flatMap(readThemeExamples);
  const stems = salientTexts.flatMap((text) => stemWords(tokenizeWords(text)));
  return {
    themes: await trainThemeClassifier(),
    salience: await trainSalienceClassifier(salientTexts),
    vocabulary: [...new Set(stems)].sort().join(' '),
  };
}
