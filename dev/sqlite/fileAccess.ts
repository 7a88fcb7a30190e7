import { DatabaseError } from '@/services/database/DatabaseError';

const TIMEOUT_MS = 3_000;
const POLL_INTERVAL_MS = 50;

// Only workers have this method, so the DOM types omit it.
type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<{ close(): void }>;
};

/**
 * Waits until no other worker holds the origin's files: the previous page's, just after a reload,
 * or another tab's. SQLite's file pool deletes its directory if it fails to start.
 */
export async function waitForFileAccess(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await canOpenAllFiles(rootDirectory))) {
    if (Date.now() > deadline) throw new DatabaseError('locked');
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

async function canOpenAllFiles(directory: FileSystemDirectoryHandle): Promise<boolean> {
  const checks: Promise<boolean>[] = [];
  for await (const handle of directory.values()) {
    checks.push(
      handle.kind === 'directory'
        ? canOpenAllFiles(handle)
        : canOpenFile(handle as WorkerFileHandle)
    );
  }
  return (await Promise.all(checks)).every(Boolean);
}

async function canOpenFile(file: WorkerFileHandle): Promise<boolean> {
  try {
    (await file.createSyncAccessHandle()).close();
    return true;
  } catch {
    return false;
  }
}
