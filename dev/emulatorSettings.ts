import type { EmulatorAddress } from '@/firebase/client';
import emulatorConfig from '@/test/emulators/firebase.json';

const { auth, firestore, functions } = emulatorConfig.emulators;

/** The "demo-" prefix keeps the SDKs and the CLI from contacting a real project. */
export const EMULATOR_OPTIONS = { projectId: 'demo-hyssop', apiKey: 'demo-key', appId: 'demo-app' };

export const EMULATOR_ADDRESS: EmulatorAddress = {
  host: auth.host,
  ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
};
