import { foldKeepingCase } from '@/core/wall/contactDetailsSpans';
import type { LinearModel } from '@/functions/src/language/linearModel';
import { extractMentionFeatures } from '@/functions/src/screening/identity/biblicalContext';
import { RELATION } from '@/functions/src/screening/identity/nameContext';
import { loadTokenizer } from '@/functions/src/screening/identity/tokens';
import { createRandom, pickItem, shuffleItems } from '../../support/random';
import { readTrainingRows } from '../publicData';
import { readExamples } from '../sources';
import { trainLinearModel, type TrainingExample } from '../trainLinearModel';

const SEED = 7;
const VERSE_COUNT = 1500;
/** Written examples are few, but they are the closest to what users submit. */
const WRITTEN_EXAMPLE_WEIGHT = 4;

/** Biblical names that living people commonly have. */
const SHARED_NAMES =
  `Aaron Abraham Adam Andrew Anna Benjamin Caleb Daniel David Elijah Elizabeth Esther Hannah Isaac
  Jacob James John Jonah Jonathan Joseph Joshua Leah Luke Lydia Martha Mary Matthew Michael Moses
  Naomi Noah Paul Peter Philip Rachel Ruth Samuel Sarah Simon Stephen Thomas Timothy`.split(/\s+/);

const SHARED_NAME = new RegExp(String.raw`\b(?:${SHARED_NAMES.join('|')})\b`);
const OWN_RELATION = new RegExp(String.raw`\bmy (?:best |little |old )?${RELATION}\b(?!-)`, 'gi');

/** Trains the model that tells a person in the Bible from a living person of the same name. */
export async function trainBiblicalModel(
  dataDirectory: string,
  verses: string[]
): Promise<LinearModel> {
  const tokenize = await loadTokenizer();
  const random = createRandom(SEED);
  const pickName = () => pickItem(SHARED_NAMES, random);

  function createExamples(texts: string[], label: string, weight = 1): TrainingExample[] {
    return texts.flatMap((text) => {
      const tokens = tokenize(foldKeepingCase(text));
      return tokens
        .filter(({ isBiblical, kind }) => isBiblical && kind === 'name')
        .map((token) => ({ features: extractMentionFeatures(token, tokens), label, weight }));
    });
  }

  function replaceGivenNames(text: string): string {
    const foldedText = foldKeepingCase(text);
    return tokenize(foldedText)
      .filter(({ kind }) => kind === 'name')
      .reduceRight(
        (result, { start, end }) => result.slice(0, start) + pickName() + result.slice(end),
        foldedText
      );
  }

  const versesWithNames = verses.filter((verse) => SHARED_NAME.test(verse));
  const sampledVerses = shuffleItems(versesWithNames, random).slice(0, VERSE_COUNT);
  const references = readExamples('screening', 'biblical-references');
  const mentions = readExamples('screening', 'personal-mentions').map((text) =>
    text.replace(/NAME/g, pickName)
  );
  const renamedRelations = [...readExamples('screening', 'safe'), ...readExamples('themes')]
    .filter((text) => text.search(OWN_RELATION) >= 0)
    .map((text) => text.replace(OWN_RELATION, pickName));
  const renamedPublicRows = readTrainingRows(dataDirectory, 'identifying')
    .filter(({ label }) => label !== 'safe')
    .map(({ text }) => replaceGivenNames(text));

  return trainLinearModel(
    [
      ...createExamples(sampledVerses, 'biblical'),
      ...createExamples(references, 'biblical', WRITTEN_EXAMPLE_WEIGHT),
      ...createExamples([...renamedRelations, ...renamedPublicRows], 'personal'),
      ...createExamples(mentions, 'personal', WRITTEN_EXAMPLE_WEIGHT),
    ],
    { minWeight: 0.05 }
  );
}
