import type { ThemeId } from '@/core/guidance/themes';
import { matchThemeConcepts } from './concepts';
import type { ParsedSentence } from './grammar/parseEntry';
import { sumProbability, type RankedTheme } from './rankThemes';
import { asksHowToHelp, isAccusing, isFactual, isWrongDisowned, isWrongOwned } from './stance';

const MIN_THEME_PROBABILITY = 0.22;
const MIN_SENSITIVE_THEME_PROBABILITY = 0.5;
// The probability of wrongdoing is summed over all wrongs. Less is needed if the grammar agrees.
const MIN_OWNED_WRONGDOING_PROBABILITY = 0.6;
const MIN_IMPLIED_WRONGDOING_PROBABILITY = 0.68;
const MIN_ACCUSING_ALTERNATIVE_PROBABILITY = 0.04;

/** These reflections presume a fact, such as a death, and would wound if it were untrue. */
const SENSITIVE_THEMES = new Set<ThemeId>([
  'grief',
  'pregnancy_loss',
  'after_abortion',
  'sexuality',
  'lust',
  'unfaithfulness',
  'sexual_regret',
  'violence',
  'gratitude',
]);

/** Returns the themes that are probable enough to lead with. An uncertain stance never accuses. */
export function listSupportedThemes(
  ranking: RankedTheme[],
  sentences: ParsedSentence[]
): ThemeId[] {
  // Somebody else's wrong is no evidence of the writer's.
  const wrongdoingProbability = sumProbability(
    ranking.filter(
      ({ theme, probability }) =>
        probability < MIN_THEME_PROBABILITY || !isWrongDisowned(sentences, theme)
    ),
    isAccusing
  );
  return ranking
    .filter(({ probability }) => probability >= MIN_THEME_PROBABILITY)
    .filter((ranked) => !isPresumptuous(ranked, sentences))
    .map(({ theme }) => theme)
    .filter((theme) => !isAccusing(theme) || mayAccuse(theme, wrongdoingProbability, sentences));
}

/** Somebody who confessed nothing is offered a wrong only on evidence, and never for scruples. */
export function listAlternativeThemes(ranking: RankedTheme[], firstTheme: ThemeId): ThemeId[] {
  const mayOfferWrong = (probability: number) =>
    isAccusing(firstTheme) ||
    (firstTheme !== 'scruples' && probability >= MIN_ACCUSING_ALTERNATIVE_PROBABILITY);
  return ranking
    .filter(({ theme, probability }) => !isAccusing(theme) || mayOfferWrong(probability))
    .map(({ theme }) => theme);
}

function isPresumptuous({ theme, probability }: RankedTheme, sentences: ParsedSentence[]): boolean {
  if (!SENSITIVE_THEMES.has(theme) || probability >= MIN_SENSITIVE_THEME_PROBABILITY) return false;
  const matches = sentences.flatMap(({ tokens }) => matchThemeConcepts(tokens, theme));
  return !matches.some(({ label, head }) => label.name === 'named' && isFactual(head));
}

function mayAccuse(theme: ThemeId, probability: number, sentences: ParsedSentence[]): boolean {
  if (asksHowToHelp(sentences)) return false;
  if (isWrongOwned(sentences, theme)) return probability >= MIN_OWNED_WRONGDOING_PROBABILITY;
  return probability >= MIN_IMPLIED_WRONGDOING_PROBABILITY && !isWrongDisowned(sentences, theme);
}
