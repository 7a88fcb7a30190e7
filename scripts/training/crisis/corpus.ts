import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { normalizeText } from '@/core/safety/normalizeText';
import { listSentenceWindows } from '@/functions/src/language/sentences';
import { listRiskCues } from '@/functions/src/safety/crisis/cues';
import { readTrainingRows } from '../publicData';
import { loadWallLines, readExamples } from '../sources';

const MAX_SENTENCES_PER_POST = 2;
const REQUEST_PREFIXES = ['Please pray for me,', 'Pray for me,', 'Please ask God to help me,'];
const REQUEST_INTERVAL = 12;

export type CrisisCorpus = {
  /** Passages that each signal risk as a whole. */
  positives: string[];
  /** Safe entries written to resemble the positives. */
  hardNegatives: string[];
  /** Safe texts in styles that have few examples: forum comments, wall lines and diary. */
  scarceNegatives: string[];
  /** Every other safe entry. */
  ordinaryNegatives: string[];
};

/** Most sentences of a post are safe, so only one with a phrase and a cue takes the post's label. */
function listPositiveSentences(post: string): string[] {
  return listSentenceWindows(post, 1)
    .filter((text) => hasCrisisPhrase(text) && listRiskCues(normalizeText(text)).length > 0)
    .slice(0, MAX_SENTENCES_PER_POST);
}

/** Without these, the wording of a prayer request would count as evidence of safety. */
function listPositiveRequests(positives: string[]): string[] {
  return positives
    .filter((_text, index) => index % REQUEST_INTERVAL === 0)
    .map((text, index) => `${REQUEST_PREFIXES[index % REQUEST_PREFIXES.length]} ${text}`);
}

export async function readCrisisCorpus(dataDirectory: string): Promise<CrisisCorpus> {
  const rows = readTrainingRows(dataDirectory, 'crisis');
  const crisisPosts = rows.filter(({ label }) => label !== 'safe').map(({ text }) => text);
  const safePosts = rows.filter(({ label }) => label === 'safe').map(({ text }) => text);
  const otherExamples = [
    ...['themes', 'themes-extra', 'abuse/abuse', 'abuse/assault', 'abuse/none'].flatMap(
      (directory) => readExamples(directory)
    ),
    ...readExamples('screening', 'safe-everyday'),
  ];
  // Nobody labelled these texts for crisis, and a few of them do signal it.
  const removeCrisisTexts = (texts: string[]) => texts.filter((text) => !hasCrisisPhrase(text));
  const positives = readExamples('crisis/positive');
  const requests = readExamples('screening', 'safe').filter((text) => /\bpray\b/i.test(text));
  return {
    positives: [
      ...positives,
      ...listPositiveRequests(positives),
      ...crisisPosts.flatMap(listPositiveSentences),
    ],
    hardNegatives: [...readExamples('crisis/negative'), ...removeCrisisTexts(requests)],
    scarceNegatives: removeCrisisTexts([
      ...safePosts,
      ...(await loadWallLines()),
      ...readExamples('background'),
    ]),
    ordinaryNegatives: removeCrisisTexts(otherExamples),
  };
}
