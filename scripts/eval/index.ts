import { existsSync } from 'node:fs';
import path from 'node:path';
import { runScript } from '../support/runScript';
import { evaluateJournalRows, evaluatePublicCrisisRows } from './crisis';
import { evaluateGuidance } from './guidance';
import { evaluatePlainEntries } from './plainEntries';
import { evaluatePrayerStyleRows, evaluatePublicScreeningRows } from './screening';

const MODEL_WRITTEN_SETS = ['mixed', 'indirect', 'subtle'];

// Usage: npm run eval -- [DIRECTORY with crisis.jsonl, harm.jsonl and identifying.jsonl]
runScript(async () => {
  const publicDataDirectory = process.argv[2];
  if (publicDataDirectory) {
    await evaluatePublicCrisisRows(publicDataDirectory);
    await evaluatePublicScreeningRows(publicDataDirectory);
  }
  await evaluatePlainEntries();

  for (const setName of MODEL_WRITTEN_SETS) {
    const setDirectory = path.join(__dirname, 'data', setName);
    console.log(`\n## The ${setName} set`);
    await evaluateJournalRows(path.join(setDirectory, 'crisis.jsonl'));
    const guidancePath = path.join(setDirectory, 'guidance.jsonl');
    if (existsSync(guidancePath)) await evaluateGuidance(guidancePath);
    await evaluatePrayerStyleRows(path.join(setDirectory, 'screening.jsonl'));
  }
});
