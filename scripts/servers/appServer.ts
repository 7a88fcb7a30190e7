import { buildSqliteWorker } from '../build/sqliteWorker';
import { resolveFromRoot } from '../support/paths';
import { TOOL_ENVIRONMENT } from '../support/toolEnvironment';
import { checkPortIsFree } from './prerequisites';
import type { Supervisor } from './supervisor';

const APP_PORT = 8081;

export const APP_URL = `http://localhost:${APP_PORT}`;

export function checkAppPortIsFree(): Promise<void> {
  return checkPortIsFree(APP_PORT, 'the app', 'localhost');
}

export async function startAppServer(supervisor: Supervisor): Promise<void> {
  await buildSqliteWorker();
  // One bundle, as on a phone, so that every screen works while the browser is offline.
  const env = { ...TOOL_ENVIRONMENT, EXPO_NO_METRO_LAZY: '1' };
  supervisor.startProcess(
    resolveFromRoot('node_modules/.bin/expo'),
    ['start', '--localhost', '--port', String(APP_PORT)],
    { cwd: resolveFromRoot('dev'), env, stdio: ['ignore', 'ignore', 'inherit'] },
    'The Expo server stopped.'
  );
  await supervisor.waitUntil(isAppBundled, 'The Expo server did not start.');
}

/** Requests the page and its bundle, so the first visit does not wait for the bundler. */
async function isAppBundled(): Promise<boolean> {
  const page = await fetch(APP_URL).catch(() => null);
  const bundlePath = page && /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) return false;
  const bundle = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), APP_URL));
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new Error('The app did not bundle. "npm run build:web" shows the error.');
  return true;
}
