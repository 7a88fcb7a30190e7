import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { THEME_IDS } from '@/core/guidance/themes';
import { parseEntry } from '@/functions/src/guidance/reading/grammar/parseEntry';
import { extractThemeFeatures } from '@/functions/src/guidance/reading/themeFeatures';
import { trainLinearModel } from './trainLinearModel';

const OUTPUT_PATH = path.join(
  __dirname,
  '../../functions/src/guidance/reading/themeModel.generated.json'
);

const examples = ['themes', 'themes-extra'].flatMap((directory) =>
  THEME_IDS.flatMap((label) => {
    const filePath = path.join(__dirname, 'examples', directory, `${label}.txt`);
    const lines = existsSync(filePath) ? readFileSync(filePath, 'utf8').trim().split('\n') : [];
    return lines.map((text) => ({ label, features: extractThemeFeatures(parseEntry(text)) }));
  })
);
writeFileSync(OUTPUT_PATH, JSON.stringify(trainLinearModel(examples, { minWeight: 0.15 })));
