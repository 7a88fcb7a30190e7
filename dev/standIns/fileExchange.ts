import { createBlobFileExchange } from './blobFiles';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const cachedBlobs = new Map<string, Blob>();

/** A download stands in for the share sheet, and a file input for the document picker. */
export const fileExchange = createBlobFileExchange(cachedBlobs, {
  saveFile(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },

  chooseFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
});
