import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadThemeContent } from '@/assets/guidance';
import { THEME_IDS } from '@/core/guidance/themes';
import { runScript } from '../support/runScript';
import { readCrisisCorpus } from './crisis/corpus';
import { trainCrisisModel } from './crisis/trainCrisisModel';

const OUTPUT_PATH = path.join(__dirname, '../../functions/src/safety/crisisModel.generated.json');

const dataDirectory = process.argv[2];
if (!dataDirectory) {
  console.error('Usage: trainCrisis.ts DATA_DIRECTORY (a directory with crisis.jsonl)');
  process.exit(1);
}

runScript(async () => {
  const themes = await Promise.all(THEME_IDS.map(loadThemeContent));
  const wallLines = themes.flatMap((theme) => theme.wallLines);
  const corpus = readCrisisCorpus(dataDirectory, wallLines);
  const model = trainCrisisModel(corpus);
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(model)}\n`);
  console.log(
    `Trained ${Object.keys(model.weights).length} features on ${corpus.positives.length} positives, ` +
      `${corpus.hardNegatives.length} hard and ${corpus.ordinaryNegatives.length} ordinary negatives`
  );
});
