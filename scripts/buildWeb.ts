import { buildSqliteWorker } from './build/sqliteWorker';
import { resolveFromRoot, WEB_EXPORT_DIRECTORY } from './support/paths';
import { runExpo } from './support/runExpo';
import { runScript } from './support/runScript';

runScript(async () => {
  await buildSqliteWorker();
  runExpo(resolveFromRoot('dev'), [
    'export',
    '--platform',
    'web',
    '--output-dir',
    WEB_EXPORT_DIRECTORY,
  ]);
});
