import { runScript } from '../support/runScript';
import { buildLexicon } from './screening/buildLexicon';
import { listContentTexts } from './screening/contentTexts';
import { loadVerses, writeGeneratedFile } from './screening/sources';
import { trainBiblicalModel } from './screening/trainBiblicalModel';
import { trainContentModel } from './screening/trainContentModel';

async function trainScreening(dataDirectory: string | undefined): Promise<void> {
  if (!dataDirectory) throw new Error('Usage: trainScreening.ts DATA_DIRECTORY');
  const verses = await loadVerses();
  // The lexicon comes first, because the biblical model's tokenizer loads it.
  writeGeneratedFile('identity/lexicon.generated.json', await buildLexicon(verses));
  writeGeneratedFile(
    'identity/biblicalModel.generated.json',
    await trainBiblicalModel(dataDirectory, verses)
  );
  writeGeneratedFile(
    'content/contentModel.generated.json',
    await trainContentModel(await listContentTexts(dataDirectory, verses))
  );
}

runScript(() => trainScreening(process.argv[2]));
