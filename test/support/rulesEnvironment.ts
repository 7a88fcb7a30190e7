import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { resolveFromRoot } from '@/scripts/support/paths';

/** Loads the production rules into this test file's own project. */
export function createRulesEnvironment() {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: process.env.GCLOUD_PROJECT,
    firestore: { rules: readFileSync(resolveFromRoot('firebase/firestore.rules'), 'utf8') },
  });
}
