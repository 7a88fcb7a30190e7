import type { JournalSnapshot } from '@/core/transfer/exportFormat';
import { TransferError } from '@/core/transfer/TransferError';
import { BACKUP_EXTENSION, BACKUP_PAGE_SIZE, readBackupFile } from './backupFile';
import type { ProgressListener } from './batches';
import {
  MAX_RESTORE_BYTE_COUNT,
  type CachedFile,
  type FileExchange,
  type TransferStorage,
} from './fileExchange';
import { parseExport } from './parseExport';

export type PickedFile = CachedFile & { kind: 'export' | 'backup'; byteCount: number };

const CHUNK_BYTE_COUNT = 128 * 1024;
const SAMPLE_BYTE_COUNT = 1024;
const JSON_WHITESPACE_BYTES = [0x09, 0x0a, 0x0d];

/** Resolves to null if the user cancels. The caller deletes the cached file when it is done. */
export async function pickJournalFile(fileExchange: FileExchange): Promise<PickedFile | null> {
  const file = await fileExchange.pickFile(MAX_RESTORE_BYTE_COUNT);
  if (!file) return null;
  try {
    return await identifyFile(fileExchange, file);
  } catch (error) {
    await fileExchange.deleteFile(file);
    throw error;
  }
}

/** `passphrase` is used only for a backup. */
export function readJournalFile(
  { databaseDriver, fileExchange }: TransferStorage,
  file: PickedFile,
  { passphrase = '', onProgress }: { passphrase?: string; onProgress?: ProgressListener } = {}
): Promise<JournalSnapshot> {
  return file.kind === 'export'
    ? parseExport(createTextSource(fileExchange, file), onProgress)
    : readBackupFile({ databaseDriver, file, passphrase }, (source) =>
        parseExport(source, onProgress)
      );
}

/** Decides by content, since people rename files. The name only selects the error message. */
async function identifyFile(fileExchange: FileExchange, file: CachedFile): Promise<PickedFile> {
  const byteCount = await fileExchange.getByteCount(file);
  if (byteCount === 0) throw new TransferError('empty');

  // A SQLCipher file has no signature. It looks random, so it holds bytes that JSON forbids.
  const sample = await fileExchange.readBytes(file, 0, Math.min(SAMPLE_BYTE_COUNT, byteCount));
  const isText = sample.every((byte) => byte >= 0x20 || JSON_WHITESPACE_BYTES.includes(byte));
  if (isText) return { ...file, kind: 'export', byteCount };
  if (byteCount % BACKUP_PAGE_SIZE === 0) return { ...file, kind: 'backup', byteCount };
  throw new TransferError(file.name.endsWith(BACKUP_EXTENSION) ? 'truncated' : 'foreign');
}

function createTextSource(fileExchange: FileExchange, file: PickedFile) {
  const chunkCount = Math.ceil(file.byteCount / CHUNK_BYTE_COUNT);
  // Without `fatal`, text saved in another encoding would be restored with characters replaced.
  const decoder = new TextDecoder('utf-8', { fatal: true });

  async function readChunk(index: number): Promise<string> {
    const offset = index * CHUNK_BYTE_COUNT;
    const byteCount = Math.min(CHUNK_BYTE_COUNT, file.byteCount - offset);
    const bytes = await fileExchange.readBytes(file, offset, byteCount);
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new TransferError('not_utf8');
    }
  }

  return { chunkCount, readChunk };
}
