import { build } from 'esbuild';
import { copyFileSync } from 'node:fs';
import { resolveFromRoot } from '../support/paths';

/** Writes the browser's SQLite worker to dev/public, which Expo serves as static files. */
export async function buildSqliteWorker(): Promise<void> {
  await build({
    entryPoints: [resolveFromRoot('dev/sqlite/worker.ts')],
    outfile: resolveFromRoot('dev/public/sqlite/worker.js'),
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
  copyFileSync(
    require.resolve('@evolu/sqlite-wasm/sqlite3.wasm'),
    resolveFromRoot('dev/public/sqlite/sqlite3.wasm')
  );
}
