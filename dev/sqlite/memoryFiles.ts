import type { Sqlite3Static } from '@evolu/sqlite-wasm';
import type { SqlConnection } from '@/services/database/driver';
import { createPassphraseConnection } from './wasmConnection';

// Files in the WebAssembly build's in-memory file system.

// SQLite documents a `$`-prefixed property for each struct member. The types omit these.
type IoMethodPointers = { $xFileSize: number; $xRead: number };

export function openMemoryDatabase(
  sqlite: Sqlite3Static,
  path: string,
  bytes: Uint8Array,
  passphrase: string
): SqlConnection | null {
  writeMemoryFile(sqlite, path, bytes);
  const connection = createPassphraseConnection(new sqlite.oo1.DB(path, 'c'), passphrase);
  if (!connection) writeMemoryFile(sqlite, path, new Uint8Array());
  return connection;
}

export function writeMemoryFile({ capi, wasm }: Sqlite3Static, path: string, bytes: Uint8Array) {
  // The allocator refuses a size of zero.
  const buffer = wasm.alloc(bytes.length + 1);
  wasm.heap8u().set(bytes, buffer);
  capi.sqlite3_js_posix_create_file(path, buffer, bytes.length);
  wasm.dealloc(buffer);
}

/**
 * Returns a closed file's bytes and frees its memory. It reads through the VFS, because
 * sqlite3_js_db_export would return decrypted pages.
 */
export function takeMemoryFile(sqlite: Sqlite3Static, path: string): Uint8Array<ArrayBuffer> {
  const { capi, oo1, wasm } = sqlite;
  const database = new oo1.DB(path, 'r', 'unix-none');
  const scope = wasm.scopedAllocPush();
  try {
    const output = wasm.scopedAlloc(8);
    capi.sqlite3_file_control(database, 'main', capi.SQLITE_FCNTL_FILE_POINTER, output);
    const filePointer = wasm.peekPtr(output);
    const { $pMethods } = new capi.sqlite3_file(filePointer);
    const methods = new capi.sqlite3_io_methods($pMethods) as unknown as IoMethodPointers;

    wasm.functionEntry(methods.$xFileSize)?.(filePointer, output);
    const byteCount = Number(wasm.peek(output, 'i64'));
    const buffer = wasm.scopedAlloc(byteCount + 1);
    wasm.functionEntry(methods.$xRead)?.(filePointer, buffer, byteCount, 0n);
    return wasm.heap8u().slice(buffer, buffer + byteCount);
  } finally {
    wasm.scopedAllocPop(scope);
    database.close();
    writeMemoryFile(sqlite, path, new Uint8Array());
  }
}
