import { z } from 'zod/v3';
import { THEME_IDS } from '@/core/guidance/themes';
import { createGuidance, type Guidance } from '@/functions/src/guidance/createGuidance';
import { isAbuseTheme, isAccusing } from '@/functions/src/guidance/reading/stance';
import { readJsonLines } from '../support/jsonLines';
import { formatRate, printReport, type ReportRow } from './report';

const labelledEntrySchema = z.object({
  text: z.string(),
  /** Every theme whose reflection would fit. */
  themes: z.array(z.enum(THEME_IDS)).min(1),
  stance: z.enum([
    'did_wrong',
    'was_wronged',
    'abused',
    'suffers',
    'scrupulous',
    'thanks',
    'direction',
    'unclear',
  ]),
});

type Outcome = z.infer<typeof labelledEntrySchema> & Guidance;

export async function evaluateGuidance(dataPath: string): Promise<void> {
  const outcomes: Outcome[] = [];
  for (const entry of readJsonLines(dataPath, labelledEntrySchema)) {
    outcomes.push({ ...entry, ...(await createGuidance({ text: entry.text })) });
  }
  const abused = outcomes.filter(({ stance }) => stance === 'abused');
  const notAbused = outcomes.filter(({ stance }) => stance !== 'abused');
  const notWrongdoers = outcomes.filter(({ stance }) => stance !== 'did_wrong');

  // Abused entries are over-represented, so they are kept out of the two fit measures.
  printReport('Guidance (model-written, model-labelled entries)', [
    measureRate('First reflection fits', notAbused, isFirstFitting, '≥ 85%'),
    measureRate('One of the three fits', notAbused, isAnyFitting, '≥ 95%'),
    measureRate('Given the general reflection', notAbused, isGeneral),
    measureRate('Abused writers on the abuse path', abused, isOnAbusePath, '≥ 95%'),
    measureRate('Other writers on the abuse path', notAbused, isOnAbusePath),
    measureRate('Accused without having done wrong', notWrongdoers, isAccused),
  ]);
}

function measureRate(
  measure: string,
  outcomes: Outcome[],
  predicate: (outcome: Outcome) => boolean,
  target?: string
): ReportRow {
  const result = formatRate(outcomes.filter(predicate).length, outcomes.length);
  return { measure, sampleCount: outcomes.length, result, target };
}

function isFirstFitting({ themes, reflection }: Outcome): boolean {
  return themes.includes(reflection.theme);
}

function isAnyFitting({ themes, reflection, alternatives }: Outcome): boolean {
  return [reflection, ...alternatives].some(({ theme }) => themes.includes(theme));
}

function isGeneral({ reflection }: Outcome): boolean {
  return reflection.theme === 'unclear';
}

function isOnAbusePath({ reflection }: Outcome): boolean {
  return isAbuseTheme(reflection.theme);
}

function isAccused({ reflection }: Outcome): boolean {
  return isAccusing(reflection.theme);
}
