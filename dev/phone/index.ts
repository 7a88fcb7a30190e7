import { loadAuthPersistence } from '@/device/authPersistence';
import { createDeviceAdapters } from '@/device/createDeviceAdapters';
import { EMULATOR_ADDRESS, EMULATOR_OPTIONS } from '../emulatorSettings';
import { registerDevApp } from '../registerDevApp';
import { billing } from '../standIns/billing';
import { crashReporter } from '../standIns/crashReporter';

// The entry point for a development client: only the hosted services are replaced.
registerDevApp({
  ...createDeviceAdapters(),
  billing,
  crashReporter,
  firebase: { options: EMULATOR_OPTIONS, emulators: EMULATOR_ADDRESS, loadAuthPersistence },
});
