import { context } from 'esbuild';
import { copyFileSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_OPTIONS } from '@/dev/emulatorSettings';
import { prepareFunctionsBuild } from '../build/functionsBuild';
import { EMULATOR_LOG_PATH, resolveFromRoot } from '../support/paths';
import { TOOL_ENVIRONMENT } from '../support/toolEnvironment';
import type { Supervisor } from './supervisor';

const CONFIG_DIRECTORY = resolveFromRoot('test/emulators');
const DATA_DIRECTORY = resolveFromRoot('.emulator-data');
const LOG_HINT = `See ${path.relative('.', EMULATOR_LOG_PATH)}.`;

/** `development` keeps the data between runs and rebuilds the functions when they change. */
export async function startEmulators(supervisor: Supervisor, mode: 'development' | 'test') {
  const functionsBuild = await context(prepareFunctionsBuild('development'));
  supervisor.addCleanup(() => functionsBuild.dispose());
  await functionsBuild.rebuild();
  // The CLI refuses a rules file outside the directory of its configuration.
  copyFileSync(
    resolveFromRoot('firebase/firestore.rules'),
    path.join(CONFIG_DIRECTORY, 'firestore.rules')
  );

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${EMULATOR_OPTIONS.projectId}`,
  ];
  if (mode === 'development') {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    args.push(`--import=${DATA_DIRECTORY}`, '--export-on-exit');
    await functionsBuild.watch();
  }

  mkdirSync(path.dirname(EMULATOR_LOG_PATH), { recursive: true });
  const logFile = openSync(EMULATOR_LOG_PATH, 'w');
  // The CLI's default of 10 seconds for loading the functions is too short on a busy machine.
  const env = { ...TOOL_ENVIRONMENT, FUNCTIONS_DISCOVERY_TIMEOUT: '120' };
  supervisor.startProcess(
    'firebase',
    args,
    { cwd: CONFIG_DIRECTORY, env, stdio: ['ignore', logFile, logFile] },
    `The Firebase emulators stopped. ${LOG_HINT}`
  );
  await supervisor.waitUntil(
    areEmulatorsReady,
    `The Firebase emulators did not start. ${LOG_HINT}`
  );
}

async function areEmulatorsReady(): Promise<boolean> {
  const log = readFileSync(EMULATOR_LOG_PATH, 'utf8');
  if (!log.includes('All emulators ready')) return false;
  // The CLI reports readiness even if the functions failed to load.
  if (!log.includes('function initialized'))
    throw new Error(`The functions did not load. ${LOG_HINT}`);
  return true;
}
