import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_KEY = '5107'.repeat(16);
export const FIXTURE_PASSPHRASE = 'José’s quiet river';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}
