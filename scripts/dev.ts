import { APP_URL, checkAppPortIsFree, startAppServer } from './servers/appServer';
import { startEmulators } from './servers/emulators';
import { checkEmulatorPrerequisites } from './servers/prerequisites';
import { runSupervised } from './servers/supervisor';

runSupervised(async (supervisor) => {
  await checkAppPortIsFree();
  await checkEmulatorPrerequisites();
  console.log('Starting the Firebase emulators and the app. The first run takes a minute or two.');
  await Promise.all([startEmulators(supervisor, 'development'), startAppServer(supervisor)]);
  console.log(`Hyssop is ready at ${APP_URL}\nPress Ctrl-C to stop.`);
  await supervisor.waitForInterrupt();
});
