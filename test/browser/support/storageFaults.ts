import { expect } from '@playwright/test';

/** Fails each later statement that matches `sqlPattern`, or with no `errorCode`, delays it. */
function interceptQueries(app, sqlPattern, errorCode) {
  return app.page.evaluate(
    (fault) => {
      const { postMessage } = Worker.prototype;
      const delayedCalls = [];
      window.clearStorageFault = () => {
        Worker.prototype.postMessage = postMessage;
        delayedCalls.forEach(([worker, request]) => worker.postMessage(request));
      };
      Worker.prototype.postMessage = function (request) {
        if (request.operation !== 'query' || !fault.sqlPattern.test(request.args[1])) {
          postMessage.call(this, request);
        } else if (fault.errorCode) {
          this.onmessage({ data: { id: request.id, errorCode: fault.errorCode } });
        } else {
          delayedCalls.push([this, request]);
        }
      };
    },
    { sqlPattern, errorCode }
  );
}

export const simulateFullDisk = (app, sqlPattern = /^insert|^update/) =>
  interceptQueries(app, sqlPattern, 'disk_full');
export const simulateReadErrors = (app) => interceptQueries(app, /^select/, 'unknown');
export const simulateStalledDisk = (app, sqlPattern) => interceptQueries(app, sqlPattern);

export function clearStorageFault(app) {
  return app.page.evaluate(() => window.clearStorageFault());
}

export const PAGE_NUMBERS = { schema: 1, entryIdIndex: 4 };

/** Closes the app and overwrites part of one page of its journal. */
export async function corruptPage(app, pageNumber) {
  await app.page.goto(`${app.url}/metadata.json`);
  // A file of SQLite's pool starts with a header, one page long, that holds its name.
  const position = pageNumber * 4096 + 200;
  await expect(() => app.page.evaluate(overwriteJournalAt, position)).toPass();
}

async function overwriteJournalAt(position) {
  const directories = [await navigator.storage.getDirectory()];
  for (const directory of directories) {
    for await (const handle of directory.values()) {
      if (handle.kind === 'directory') {
        directories.push(handle);
      } else if ((await (await handle.getFile()).text()).startsWith('/journal.db\0')) {
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position, data: 'corrupt' });
        await stream.close();
      }
    }
  }
}

/** Closes the app and returns the bytes of every file in its private storage. */
export async function readStoredFiles(app) {
  await app.page.goto(`${app.url}/metadata.json`);
  const base64Files = await app.page.evaluate(async () => {
    async function readDirectory(directory) {
      const contents = [];
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') {
          contents.push(...(await readDirectory(handle)));
        } else {
          const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
          contents.push(btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')));
        }
      }
      return contents;
    }
    return (await readDirectory(await navigator.storage.getDirectory())).sort();
  });
  return Buffer.concat(base64Files.map((content) => Buffer.from(content, 'base64')));
}
