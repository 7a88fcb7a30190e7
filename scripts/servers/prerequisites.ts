import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { EMULATOR_ADDRESS } from '@/dev/emulatorSettings';
import { TOOL_ENVIRONMENT } from '../support/toolEnvironment';

export async function checkEmulatorPrerequisites(): Promise<void> {
  checkToolVersions();
  for (const [name, port] of Object.entries(EMULATOR_ADDRESS.ports)) {
    await checkPortIsFree(port, `the ${name} emulator`, EMULATOR_ADDRESS.host);
  }
}

function checkToolVersions(): void {
  const cliVersion = readMajorVersion('firebase', '--version', /^(\d+)\.\d+/m);
  if (cliVersion < 14) {
    throw new Error('The Firebase CLI 14 or later is required: npm install -g firebase-tools@14');
  }
  const requiredJavaVersion = cliVersion === 14 ? 17 : 21;
  if (readMajorVersion('java', '-version', /version "(\d+)/) < requiredJavaVersion) {
    throw new Error(
      `Java ${requiredJavaVersion} or later is required on PATH for the Firestore emulator.`
    );
  }
}

export function checkPortIsFree(port: number, serverName: string, host: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const probe = createServer();
    probe.once('error', () =>
      reject(
        new Error(
          `Port ${port} is in use, and ${serverName} needs it. Stop the program that holds it.`
        )
      )
    );
    probe.listen(port, host, () => probe.close(() => resolve()));
  });
}

/** Returns 0 if `command` is not installed. */
function readMajorVersion(command: string, flag: string, pattern: RegExp): number {
  const { stdout, stderr } = spawnSync(command, [flag], {
    encoding: 'utf8',
    env: TOOL_ENVIRONMENT,
  });
  return Number(pattern.exec(`${stdout}\n${stderr}`)?.[1] ?? 0);
}
