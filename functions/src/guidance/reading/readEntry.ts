import type { ThemeId } from '@/core/guidance/themes';
import { assessAbuse, type AbuseAssessment } from '../../safety/assessAbuse';
import { embedText } from '../../screening/content/sentenceEncoder';
import { joinSentences, parseEntry, type ParsedSentence } from './grammar/parseEntry';
import { isReadable } from './isReadable';
import { rankThemes, sumProbability, type RankedTheme } from './rankThemes';
import { readSecondTheme } from './readSecondTheme';
import { selectFocus } from './selectFocus';
import { listAlternativeThemes, listSupportedThemes } from './selectThemes';
import { isAbuseTheme, isAccusing } from './stance';
import { loadThemeModel } from './themeModel';

export type Reading = {
  abuse: AbuseAssessment;
  /** "unclear" if the entry is unreadable, or if its theme or stance is uncertain. */
  theme: ThemeId;
  secondTheme: ThemeId | null;
  /** The themes that may be offered as alternatives, most probable first. */
  candidates: ThemeId[];
  sentences: ParsedSentence[];
};

/** Keeps the sentence encoder within its time budget. The word model reads the whole focus. */
const MAX_EMBEDDED_LENGTH = 200;
const MIN_PROBABILITY_TO_SUSPECT_ABUSE = 0.6;
const MIN_PROBABILITY_TO_CONFIRM_ABUSE = 0.35;

export async function readEntry(text: string): Promise<Reading> {
  const model = await loadThemeModel();
  const focus = selectFocus(model, text);
  const embedding = await embedText(joinSentences(focus).slice(0, MAX_EMBEDDED_LENGTH));
  const ranking = rankThemes(model, focus, embedding);
  const trustedRanking = isReadable(model, text) ? ranking : [];

  const abuse = refineAbuseAssessment(await assessAbuse(text), trustedRanking);
  const isAllowed = (theme: ThemeId) =>
    !isAbuseTheme(theme) && (abuse === 'none' || !isAccusing(theme));
  const theme = listSupportedThemes(trustedRanking, focus).find(isAllowed) ?? 'unclear';
  return {
    abuse,
    theme,
    secondTheme: readSecondTheme(model, focus, ranking, theme),
    candidates: listAlternativeThemes(ranking, theme).filter(isAllowed),
    sentences: parseEntry(text),
  };
}

/** As a second opinion, the theme model can raise `assessment` by one level, and never lowers it. */
function refineAbuseAssessment(
  assessment: AbuseAssessment,
  ranking: RankedTheme[]
): AbuseAssessment {
  if (isAbuseTheme(assessment)) return assessment;
  const probability = sumProbability(ranking, isAbuseTheme);
  if (assessment === 'none')
    return probability < MIN_PROBABILITY_TO_SUSPECT_ABUSE ? 'none' : 'possible';
  if (probability < MIN_PROBABILITY_TO_CONFIRM_ABUSE) return 'possible';
  return ranking.map(({ theme }) => theme).find(isAbuseTheme) ?? assessment;
}
