import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveFromRoot } from '@/scripts/support/paths';

/** Creates a directory outside the workspace, and deletes it after the enclosing suite. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'hyssop-release-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function copyInto(directory, sourceDirectory, relativePaths) {
  for (const relativePath of relativePaths) {
    cpSync(path.join(sourceDirectory, relativePath), path.join(directory, relativePath), {
      recursive: true,
    });
  }
}

export function linkFromWorkspace(directory, relativePath) {
  const linkPath = path.join(directory, relativePath);
  mkdirSync(path.dirname(linkPath), { recursive: true });
  symlinkSync(resolveFromRoot(relativePath), linkPath);
}
