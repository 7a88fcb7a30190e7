import type { DatabaseDriver } from '../database/driver';

/** A file in the app's cache. */
export type CachedFile = { uri: string; name: string };

/** Files that leave or enter the app. Methods reject with a TransferError. */
export type FileExchange = {
  /** Creates an empty file, replacing any with the same name. */
  createFile(name: string): Promise<CachedFile>;
  /** Appends `text` as UTF-8. */
  appendText(file: CachedFile, text: string): Promise<void>;
  getByteCount(file: CachedFile): Promise<number>;
  readBytes(file: CachedFile, offset: number, byteCount: number): Promise<Uint8Array>;
  /**
   * Opens the share sheet. It resolves in the same way when the user cancels, and on Android
   * before the receiving app has read the file.
   */
  shareFile(file: CachedFile, mimeType: string): Promise<void>;
  /** Copies the file that the user picks into the cache. Resolves to null if they cancel. */
  pickFile(maxByteCount: number): Promise<CachedFile | null>;
  deleteFile(file: CachedFile): Promise<void>;
  deleteAllFiles(): Promise<void>;
};

export type TransferStorage = { databaseDriver: DatabaseDriver; fileExchange: FileExchange };

export const MAX_RESTORE_MEGABYTES = 200;
export const MAX_RESTORE_BYTE_COUNT = MAX_RESTORE_MEGABYTES * 1_000_000;
