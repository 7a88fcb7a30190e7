import { expect } from '@playwright/test';

const KILL_MESSAGE = 'SQLite worker killed';

/** In a commit, SQLite writes its log first and the database file second. */
const FILE_INDEXES = { log: 0, database: 1 };

/** Runs in the worker. From the kill on, no write reaches a file and no response the page. */
function installKill({ sqlPrefix, fileIndex, killMessage }) {
  const { prototype } = FileSystemSyncAccessHandle;
  const { write } = prototype;
  const writtenFiles = new Set();
  let isArmed = false;
  let remainingWriteCount = 6;

  self.addEventListener('message', ({ data }) => {
    isArmed ||= String(data.args[1]).startsWith(sqlPrefix);
  });
  prototype.write = function (bytes, options) {
    if (isArmed) writtenFiles.add(this);
    if (this === [...writtenFiles][fileIndex] && --remainingWriteCount === 0) {
      prototype.write = ({ byteLength }) => byteLength;
      prototype.truncate = () => undefined;
      self.postMessage = () => undefined;
      console.info(killMessage);
    }
    return write.call(this, bytes, options);
  };
}

/** The worker will die while writing `file`, after a statement that starts with `sqlPrefix`. */
export async function restartWithScheduledKill(app, sqlPrefix, file) {
  const options = { sqlPrefix, fileIndex: FILE_INDEXES[file], killMessage: KILL_MESSAGE };
  async function serveWorker(route) {
    const source = await (await route.fetch()).text();
    const body = `(${installKill})(${JSON.stringify(options)});\n${source}`;
    await route.fulfill({ contentType: 'text/javascript', body });
  }
  await app.page.context().route('**/sqlite/worker.js', serveWorker, { times: 1 });
  await app.restart();
}

export async function restartAfterKill(app) {
  await expect.poll(() => app.consoleMessages).toContain(KILL_MESSAGE);
  await app.restart();
}
