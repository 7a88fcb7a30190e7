import { createId } from '@/services/createId';
import type { SqlConnection } from '@/services/database/driver';

type MemoryFileAccess = {
  openFile(path: string, bytes: Uint8Array): Promise<SqlConnection | null>;
  takeFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
};

/** Opens a copy of the blob at `uri` as a SQLite memory file, and writes it back on close. */
export async function openBlobDatabase(
  blobs: Map<string, Blob>,
  uri: string,
  { openFile, takeFile }: MemoryFileAccess
): Promise<SqlConnection | null> {
  const path = `/${createId()}.db`;
  const blob = blobs.get(uri) ?? new Blob();
  const connection = await openFile(path, new Uint8Array(await blob.arrayBuffer()));
  if (!connection) return null;
  return {
    ...connection,
    async close() {
      await connection.close();
      blobs.set(uri, new Blob([await takeFile(path)]));
    },
  };
}
