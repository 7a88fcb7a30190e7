import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { resolveFromRoot } from '@/scripts/support/paths';
import { TOOL_ENVIRONMENT } from '@/scripts/support/toolEnvironment';

// The result must not depend on Jest's NODE_ENV, a developer's .env files or the npm registry.
const ISOLATED_ENVIRONMENT = {
  ...TOOL_ENVIRONMENT,
  NODE_ENV: 'production',
  EXPO_NO_DOTENV: '1',
  npm_config_offline: 'true',
};

/** Resolves to stdout. Rejects with stderr in the message if the exit status is not 0. */
export async function runCommand(command, args, { cwd = resolveFromRoot(), env = {} } = {}) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    env: { ...ISOLATED_ENVIRONMENT, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}
