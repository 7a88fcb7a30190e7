import { EMULATOR_ADDRESS, EMULATOR_OPTIONS } from '@/dev/emulatorSettings';
import { startEmulators } from './servers/emulators';
import { checkEmulatorPrerequisites } from './servers/prerequisites';
import { runSupervised } from './servers/supervisor';

runSupervised(async (supervisor) => {
  await checkEmulatorPrerequisites();
  await startEmulators(supervisor, 'development');
  console.log(`All emulators ready for project ${EMULATOR_OPTIONS.projectId}:`);
  for (const [name, port] of Object.entries(EMULATOR_ADDRESS.ports)) {
    console.log(`  ${name.padEnd(10)} ${EMULATOR_ADDRESS.host}:${port}`);
  }
  console.log('Press Ctrl-C to stop.');
  await supervisor.waitForInterrupt();
});
