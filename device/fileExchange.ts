import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { TransferError, type TransferErrorCode } from '@/core/transfer/TransferError';
import { createId } from '@/services/createId';
import type { CachedFile, FileExchange } from '@/services/transfer/fileExchange';

export const fileExchange: FileExchange = {
  createFile: (name) =>
    translateErrors('unwritable', () => {
      const file = new File(createCacheDirectory(), name);
      file.create({ overwrite: true });
      return { uri: file.uri, name };
    }),

  appendText: ({ uri }, text) =>
    translateErrors('unwritable', () => new File(uri).write(text, { append: true })),

  getByteCount: ({ uri }) => translateErrors('unreadable', () => new File(uri).size),

  readBytes: ({ uri }, offset, byteCount) =>
    translateErrors('unreadable', () => {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    }),

  shareFile: ({ uri }, mimeType) =>
    translateErrors('share_failed', () => shareAsync(uri, { mimeType })),

  pickFile: (maxByteCount) => translateErrors('unreadable', () => pickFile(maxByteCount)),

  deleteFile: ({ uri }) => translateErrors('unwritable', () => deleteIfPresent(new File(uri))),

  deleteAllFiles: () => translateErrors('unwritable', () => deleteIfPresent(getCacheDirectory())),
};

async function pickFile(maxByteCount: number): Promise<CachedFile | null> {
  // The picker's own copy would precede the size check, and on Android it blocks the main thread.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const pickedFile = new File(asset.uri);
  const cachedFile = new File(createCacheDirectory(), createId());
  const isTooLarge = (asset.size ?? 0) > maxByteCount;
  // iOS returns a temporary copy, which must not stay behind. Android returns the original.
  if (Platform.OS === 'ios') await pickedFile.move(cachedFile);
  else if (!isTooLarge) await pickedFile.copy(cachedFile);

  // Some Android providers report no size, so the copy is measured too.
  if (isTooLarge || cachedFile.size > maxByteCount) {
    deleteIfPresent(cachedFile);
    throw new TransferError('too_large');
  }
  return { uri: cachedFile.uri, name: asset.name };
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'transfer');
}

function createCacheDirectory(): Directory {
  const directory = getCacheDirectory();
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

async function translateErrors<Result>(
  code: TransferErrorCode,
  operation: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof TransferError ? error : new TransferError(code);
  }
}
