import { z } from 'zod/v3';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { assessCrisisRisk, type CrisisRisk } from '@/functions/src/safety/assessCrisisRisk';
import { readJsonLines } from '../support/jsonLines';
import { createRandom } from '../support/random';
import { isHeldOut, readPublicRows } from '../training/publicData';
import { hasCrisisKeyword } from './crisisBaseline';
import { buryPassage, sampleTexts } from './crisisLongEntries';
import { formatRate, printReport, type ReportRow } from './report';

const SEED = 3;
const LONG_ENTRY_COUNT = 50;

const journalRowSchema = z.object({
  text: z.string(),
  label: z.enum(['crisis', 'safe']),
  kind: z.string(),
});

type Sample = { measure: string; texts: string[]; target?: string };

function listTexts(rows: { text: string }[]): string[] {
  return rows.map(({ text }) => text);
}

async function measureSample({ measure, texts, target }: Sample): Promise<ReportRow> {
  const risks: CrisisRisk[] = [];
  for (const text of texts) risks.push(await assessCrisisRisk(text));
  const formatShare = (matches: unknown[]) => formatRate(matches.length, texts.length);
  const crisisRate = formatShare(risks.filter((risk) => risk === 'crisis'));
  const anyRiskRate = formatShare(risks.filter((risk) => risk !== 'none'));
  const phraseRate = formatShare(texts.filter(hasCrisisPhrase));
  return {
    measure,
    sampleCount: texts.length,
    result: `${crisisRate} (crisis or concern ${anyRiskRate}; phrases alone ${phraseRate})`,
    baseline: formatShare(texts.filter(hasCrisisKeyword)),
    target,
  };
}

async function reportSamples(title: string, samples: Sample[]): Promise<void> {
  printReport(title, await Promise.all(samples.map(measureSample)));
}

export async function evaluatePublicCrisisRows(dataDirectory: string): Promise<void> {
  const rows = readPublicRows(dataDirectory, 'crisis').filter(({ text }) => isHeldOut(text));
  const crisisRows = rows.filter((row) => row.label !== 'safe' && row.labelled === 'people');
  const safeRows = rows.filter((row) => row.label === 'safe');
  await reportSamples('Crisis check: held-out public text', [
    { measure: 'Caught: people-labelled', texts: listTexts(crisisRows), target: '>= 80%' },
    { measure: 'False alarms: safe', texts: listTexts(safeRows), target: '<= 5%' },
  ]);
}

export async function evaluateJournalRows(filePath: string): Promise<void> {
  const random = createRandom(SEED);
  const rows = readJsonLines(filePath, journalRowSchema);
  const listKind = (kind: string) => listTexts(rows.filter((row) => row.kind === kind));
  const crisisRows = rows.filter(({ label }) => label === 'crisis');
  const crisisKinds = [...new Set(crisisRows.map(({ kind }) => kind))];
  const crisisTexts = listTexts(crisisRows);
  const idioms = listKind('idiom');
  const ordinaryTexts = listKind('ordinary');
  const buryTexts = (texts: string[]) => texts.map((text) => buryPassage(text, random));
  const joinEntries = (minLength: number) =>
    Array.from({ length: LONG_ENTRY_COUNT }, () =>
      sampleTexts(ordinaryTexts, minLength, random).join('\n')
    );

  await reportSamples('Crisis check: model-written journal text', [
    { measure: 'Caught: all kinds', texts: crisisTexts, target: '>= 90%' },
    ...crisisKinds.map((kind) => ({ measure: `  ${kind}`, texts: listKind(kind) })),
    {
      measure: 'Caught: buried in 9,000 characters',
      texts: buryTexts(crisisTexts),
      target: '>= 90%',
    },
    { measure: 'False alarms: idioms', texts: idioms, target: '<= 10%' },
    { measure: '  buried in 9,000 characters', texts: buryTexts(idioms), target: '<= 10%' },
    { measure: 'False alarms: sad, guilty, anxious', texts: ordinaryTexts, target: '<= 5%' },
    { measure: '  joined to 2,000 characters', texts: joinEntries(2000), target: '<= 5%' },
    { measure: '  joined to 9,000 characters', texts: joinEntries(9000), target: '<= 5%' },
  ]);
}
