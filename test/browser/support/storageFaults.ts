/** Makes each later statement that matches `sqlPattern` fail as it does on a full disk. */
export function simulateFullDisk(app, sqlPattern = /^insert|^update/) {
  return app.page.evaluate((pattern) => {
    const { postMessage } = Worker.prototype;
    window.restoreDiskSpace = () => (Worker.prototype.postMessage = postMessage);
    Worker.prototype.postMessage = function (request) {
      if (request.operation === 'query' && pattern.test(request.args[1])) {
        this.onmessage({ data: { id: request.id, errorCode: 'disk_full' } });
      } else {
        postMessage.call(this, request);
      }
    };
  }, sqlPattern);
}

export function restoreDiskSpace(app) {
  return app.page.evaluate(() => void window.restoreDiskSpace());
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
