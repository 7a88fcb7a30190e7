import path from 'node:path';
import { runScript } from '../support/runScript';
import { evaluateCrisis } from './crisis';
import { evaluateGuidance } from './guidance';
import { evaluatePlainEntries } from './plainEntries';
import { evaluateScreening } from './screening';

// Usage: npm run eval -- [DIRECTORY with crisis.jsonl, harm.jsonl and identifying.jsonl]
runScript(async () => {
  const publicDataDirectory = process.argv[2] && path.resolve(process.argv[2]);
  await evaluateCrisis(publicDataDirectory);
  await evaluateGuidance();
  await evaluatePlainEntries();
  await evaluateScreening(publicDataDirectory);
});
