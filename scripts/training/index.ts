import { writeFileSync } from 'node:fs';
import { resolveFromRoot } from '../support/paths';
import { runScript } from '../support/runScript';
import { trainAbuseModel } from './abuse/trainAbuseModel';
import { readCrisisCorpus } from './crisis/corpus';
import { trainCrisisModel } from './crisis/trainCrisisModel';
import { buildLexicon } from './screening/buildLexicon';
import { listContentTexts } from './screening/contentTexts';
import { trainBiblicalModel } from './screening/trainBiblicalModel';
import { trainContentModel } from './screening/trainContentModel';
import { loadVerses } from './sources';
import { trainThemeModel } from './themes/trainThemeModel';

/** Writes functions/src/`name`.generated.json. */
function writeModel(name: string, model: object): void {
  const relativePath = `functions/src/${name}.generated.json`;
  const json = JSON.stringify(model);
  writeFileSync(resolveFromRoot(relativePath), `${json}\n`);
  console.log(`Wrote ${relativePath} (${Math.round(json.length / 1000)} kB)`);
}

const TRAINERS: Record<string, (dataDirectory: string) => Promise<void>> = {
  async crisis(dataDirectory) {
    const corpus = await readCrisisCorpus(dataDirectory);
    writeModel('safety/crisis/model', await trainCrisisModel(corpus));
  },
  async abuse() {
    writeModel('safety/abuse/model', await trainAbuseModel());
  },
  async themes() {
    writeModel('guidance/reading/themeModel', await trainThemeModel());
  },
  async screening(dataDirectory) {
    const verses = await loadVerses();
    // The lexicon comes first, because the biblical model's tokenizer loads it.
    writeModel('screening/identity/lexicon', await buildLexicon(verses));
    writeModel('screening/identity/biblicalModel', await trainBiblicalModel(dataDirectory, verses));
    const texts = await listContentTexts(dataDirectory, verses);
    writeModel('screening/content/contentModel', await trainContentModel(texts));
  },
};

runScript(async () => {
  const [dataDirectory, ...requestedNames] = process.argv.slice(2);
  const modelNames = Object.keys(TRAINERS);
  if (!dataDirectory || requestedNames.some((name) => !modelNames.includes(name))) {
    throw new Error(`Usage: scripts/training/index.ts DATA_DIRECTORY [${modelNames.join('|')}]...`);
  }
  for (const [name, trainModel] of Object.entries(TRAINERS)) {
    if (requestedNames.length === 0 || requestedNames.includes(name))
      await trainModel(dataDirectory);
  }
});
