import { TransferError } from '@/core/transfer/TransferError';
import { createId } from '@/services/createId';
import type { CachedFile, FileExchange } from '@/services/transfer/fileExchange';

type FileDialogs = {
  saveFile(file: File): void;
  chooseFile(): Promise<File | null>;
};

/** A FileExchange whose cache is `blobs`, a map from URI to content. */
export function createBlobFileExchange(
  blobs: Map<string, Blob>,
  { saveFile, chooseFile }: FileDialogs
): FileExchange {
  function getBlob({ uri }: CachedFile): Blob {
    const blob = blobs.get(uri);
    if (!blob) throw new TransferError('unreadable');
    return blob;
  }

  function addBlob(name: string, blob: Blob): CachedFile {
    const uri = `cache:${createId()}`;
    blobs.set(uri, blob);
    return { uri, name };
  }

  return {
    createFile: async (name) => addBlob(name, new Blob()),
    appendText: async (file, text) => void blobs.set(file.uri, new Blob([getBlob(file), text])),
    getByteCount: async (file) => getBlob(file).size,
    async readBytes(file, offset, byteCount) {
      const slice = getBlob(file).slice(offset, offset + byteCount);
      return new Uint8Array(await slice.arrayBuffer());
    },
    shareFile: async (file, type) => saveFile(new File([getBlob(file)], file.name, { type })),
    async pickFile(maxByteCount) {
      const file = await chooseFile();
      if (file && file.size > maxByteCount) throw new TransferError('too_large');
      return file && addBlob(file.name, file);
    },
    deleteFile: async ({ uri }) => void blobs.delete(uri),
    deleteAllFiles: async () => blobs.clear(),
  };
}
