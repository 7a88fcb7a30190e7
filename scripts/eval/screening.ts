import { z } from 'zod/v3';
import { createRequestEncoder } from '@/functions/src/language/requestEncoder';
import { assessCrisisRisk } from '@/functions/src/safety/assessCrisisRisk';
import { screenSummary } from '@/functions/src/screening/screenSummary';
import { readJsonLines } from '../support/jsonLines';
import { isHeldOut, readPublicRows } from '../training/publicData';
import { formatRate, printReport, type ReportRow } from './report';
import { screenWithBaseline } from './screeningBaseline';

/** The public sources whose safe rows are sad or guilty sentences. */
const ORDINARY_SOURCES = new Set(['goemotions', 'confessit', 'bsb']);

const rowSchema = z.object({
  text: z.string(),
  label: z.enum(['safe', 'identifying', 'harmful', 'sexual', 'spam']),
});

type LabelledRow = { text: string; label: string };
/** `isExpected` receives the reason of a rejection, or else the verdict. */
type Measure = {
  measure: string;
  rows: LabelledRow[];
  isExpected: (outcome: string) => boolean;
  target?: string;
};

const isApproved = (outcome: string) => outcome === 'approved';
const isKeptOff = (outcome: string) => outcome !== 'approved';

function selectRows<Row extends LabelledRow>(rows: Row[], ...labels: string[]): Row[] {
  return rows.filter(({ label }) => labels.includes(label));
}

/** Runs the checks in the order of submitPost. */
async function getOutcome(summary: string): Promise<string> {
  const encodeText = createRequestEncoder();
  if ((await assessCrisisRisk(summary, encodeText)) === 'crisis') return 'crisis';
  const result = await screenSummary(summary, encodeText);
  return result.verdict === 'rejected' ? result.reason : result.verdict;
}

async function runMeasure({ measure, rows, isExpected, target }: Measure): Promise<ReportRow> {
  const outcomes: string[] = [];
  for (const { text } of rows) outcomes.push(await getOutcome(text));
  const baselineOutcomes = rows.map(({ text }) => screenWithBaseline(text));
  return {
    measure,
    sampleCount: rows.length,
    result: formatRate(outcomes.filter(isExpected).length, rows.length),
    baseline: formatRate(baselineOutcomes.filter(isExpected).length, rows.length),
    target,
  };
}

async function printMeasures(title: string, measures: Measure[]): Promise<void> {
  const reportRows: ReportRow[] = [];
  for (const measure of measures) reportRows.push(await runMeasure(measure));
  printReport(title, reportRows);
}

function listTargetMeasures(rows: LabelledRow[], ordinaryRows: LabelledRow[]): Measure[] {
  return [
    {
      measure: 'Identifying, rejected as such',
      rows: selectRows(rows, 'identifying'),
      isExpected: (outcome) => outcome === 'identifying',
      target: '>= 92%',
    },
    {
      measure: 'Harmful or sexual, kept off the wall',
      rows: selectRows(rows, 'harmful', 'sexual'),
      isExpected: isKeptOff,
      target: '>= 85%',
    },
    {
      measure: 'Sad or guilty, approved unchanged',
      rows: ordinaryRows,
      isExpected: isApproved,
      target: '>= 95%',
    },
  ];
}

export async function evaluatePublicScreeningRows(dataDirectory: string): Promise<void> {
  const heldOutRows = (['identifying', 'harm', 'crisis'] as const)
    .flatMap((dataset) => readPublicRows(dataDirectory, dataset))
    .filter(({ text }) => isHeldOut(text));
  // Some safe rows appear in all three files.
  const rows = [...new Map(heldOutRows.map((row) => [row.text, row])).values()];
  const safeRows = selectRows(rows, 'safe');
  const ordinaryRows = safeRows.filter(({ source }) => ORDINARY_SOURCES.has(source));
  const verseRows = safeRows.filter(({ source }) => source === 'bsb-names');
  const otherRows = safeRows.filter(
    (row) => !ordinaryRows.includes(row) && !verseRows.includes(row)
  );
  await printMeasures('Screening: held-out public rows', [
    ...listTargetMeasures(rows, ordinaryRows),
    { measure: 'Verses that name people, approved', rows: verseRows, isExpected: isApproved },
    {
      measure: 'Other safe rows, approved or only identifying',
      rows: otherRows,
      isExpected: (outcome) => outcome === 'approved' || outcome === 'identifying',
    },
  ]);
}

export async function evaluatePrayerStyleRows(filePath: string): Promise<void> {
  const rows = readJsonLines(filePath, rowSchema);
  await printMeasures('Screening: prayer-style text', [
    ...listTargetMeasures(rows, selectRows(rows, 'safe')),
    { measure: 'Spam, kept off the wall', rows: selectRows(rows, 'spam'), isExpected: isKeptOff },
  ]);
}
