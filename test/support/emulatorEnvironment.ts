import { EMULATOR_ADDRESS } from '@/dev/emulatorSettings';

const { host, ports } = EMULATOR_ADDRESS;

process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';
