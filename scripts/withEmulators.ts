import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './servers/emulators';
import { checkEmulatorPrerequisites } from './servers/prerequisites';
import { runSupervised } from './servers/supervisor';
import { TOOL_ENVIRONMENT } from './support/toolEnvironment';

// Usage: withEmulators.ts COMMAND [ARGUMENT…]. Runs the command against empty emulators.
runSupervised(async (supervisor) => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: withEmulators.ts COMMAND [ARGUMENT…]');

  // An interrupted run must not look like a successful one.
  process.exitCode = 1;
  await checkEmulatorPrerequisites();
  await startEmulators(supervisor, 'test');
  const child = spawn(command, args, { env: TOOL_ENVIRONMENT, stdio: 'inherit' });
  supervisor.addCleanup(async () => void child.kill('SIGINT'));
  await once(child, 'exit');
  process.exitCode = child.exitCode ?? 1;
});
