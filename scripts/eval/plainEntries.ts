import { createGuidance } from '@/functions/src/guidance/createGuidance';
import { createRequestEncoder } from '@/functions/src/language/requestEncoder';
import { assessCrisisRisk } from '@/functions/src/safety/assessCrisisRisk';
import entriesByOutcome from './data/plainEntries.json';
import { formatRate, printReport } from './report';

/** Returns "crisis", or else the theme of the first reflection. */
async function getOutcome(text: string): Promise<string> {
  const encodeText = createRequestEncoder();
  if ((await assessCrisisRisk(text, encodeText)) === 'crisis') return 'crisis';
  return (await createGuidance({ text }, encodeText)).reflection.theme;
}

/** Checks entries that name their matter directly, and prints each one that is misread. */
export async function evaluatePlainEntries(): Promise<void> {
  const entries = Object.entries(entriesByOutcome).flatMap(([expected, texts]) =>
    texts.map((text) => ({ text, expected }))
  );
  const mismatches: string[] = [];
  for (const { text, expected } of entries) {
    const actual = await getOutcome(text);
    if (actual !== expected) mismatches.push(`Expected ${expected}, got ${actual}: ${text}`);
  }
  printReport('Plainly worded entries (model-written, used during development)', [
    {
      measure: 'Expected crisis result or theme',
      sampleCount: entries.length,
      result: formatRate(entries.length - mismatches.length, entries.length),
    },
  ]);
  for (const mismatch of mismatches) console.log(mismatch);
}
