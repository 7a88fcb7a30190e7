import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_OPTIONS } from '@/dev/emulatorSettings';
import '../../support/emulatorEnvironment';

const adminApp = initializeApp({ projectId: EMULATOR_OPTIONS.projectId });

/** The project that the app under test uses. Tests share it, so none may clear it. */
export const adminFirestore = getFirestore(adminApp);
export const adminAuth = getAuth(adminApp);
