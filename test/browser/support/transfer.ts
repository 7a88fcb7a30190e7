import { readFileSync } from 'node:fs';

export async function openExportAndBackup(app) {
  await app.openTab('Settings');
  await app.tap(/^Export and backup/);
}

/** Taps the button that opens the share sheet, and returns the shared file. */
export async function receiveSharedFile(app, tapButton) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), tapButton()]);
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

export async function exportJournal(app) {
  await app.tap(/^Export my data/);
  return receiveSharedFile(app, () => app.tap('Export'));
}

/** Needs the tab bar on screen. */
export async function readExportedJournal(app) {
  await openExportAndBackup(app);
  return JSON.parse((await exportJournal(app)).buffer);
}

export async function chooseFile(app, { name = 'backup (1).txt', buffer }) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(/^Restore from a file/),
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
