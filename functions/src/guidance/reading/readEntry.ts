import type { ThemeId } from '@/core/guidance/themes';
import { createRequestEncoder } from '../../language/requestEncoder';
import { confessesViolenceAsSurvivor } from '../../safety/abuse/survivorViolence';
import { assessAbuse, type AbuseAssessment } from '../../safety/assessAbuse';
import { parseEntry, type ParsedSentence } from './grammar/parseEntry';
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

const MIN_PROBABILITY_TO_SUSPECT_ABUSE = 0.6;
const MIN_PROBABILITY_TO_CONFIRM_ABUSE = 0.35;

export async function readEntry(
  text: string,
  encodeText = createRequestEncoder()
): Promise<Reading> {
  const model = await loadThemeModel();
  const focus = await selectFocus(model, text, encodeText);
  const ranking = await rankThemes(model, focus, encodeText);
  const trustedRanking = isReadable(model, text) ? ranking : [];

  const assessment = await assessAbuse(text, encodeText);
  // A survivor who is now violent gets the abuse line, and also the step that makes others safe.
  const isViolentSurvivor = confessesViolenceAsSurvivor(text);
  const abuse = isViolentSurvivor ? assessment : refineAbuseAssessment(assessment, trustedRanking);
  const isAllowed = (theme: ThemeId) =>
    !isAbuseTheme(theme) && (abuse === 'none' || !isAccusing(theme));
  const supportedTheme = listSupportedThemes(trustedRanking, focus).find(isAllowed) ?? 'unclear';
  const theme = isViolentSurvivor ? 'violence' : supportedTheme;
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
