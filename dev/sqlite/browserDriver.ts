import { DatabaseError } from '@/services/database/DatabaseError';
import type { DatabaseDriver, SqlConnection } from '@/services/database/driver';
import { cachedBlobs } from '../standIns/fileExchange';
import { openBlobDatabase } from './blobDatabase';
import type { WorkerOperations } from './worker';
import type { WorkerRequest, WorkerResponse } from './workerProtocol';

type OperationResult<Operation extends keyof WorkerOperations> = Awaited<
  ReturnType<WorkerOperations[Operation]>
>;

/** Encrypted SQLite in the origin's private file system, which only a worker can use. */
export function createBrowserDatabaseDriver(): DatabaseDriver {
  const worker = new Worker('/sqlite/worker.js', { type: 'module' });
  const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
  let nextRequestId = 0;

  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
    responseHandlers.get(data.id)?.(data);
    responseHandlers.delete(data.id);
  };

  async function callWorker<Operation extends keyof WorkerOperations>(
    operation: Operation,
    ...args: Parameters<WorkerOperations[Operation]>
  ): Promise<OperationResult<Operation>> {
    const id = nextRequestId++;
    const { result, errorCode } = await new Promise<WorkerResponse>((resolve) => {
      responseHandlers.set(id, resolve);
      worker.postMessage({ id, operation, args } satisfies WorkerRequest);
    });
    if (errorCode) throw new DatabaseError(errorCode);
    return result as OperationResult<Operation>;
  }

  function createConnection(fileName: string): SqlConnection {
    return {
      execute: (script) => callWorker('execute', fileName, script),
      query: (sql, parameters) => callWorker('query', fileName, sql, parameters),
      close: () => callWorker('close', fileName),
    };
  }

  return {
    hasDatabase: (fileName) => callWorker('hasDatabase', fileName),
    deleteDatabase: (fileName) => callWorker('deleteDatabase', fileName),
    async openDatabase(fileName, hexKey) {
      await callWorker('openDatabase', fileName, hexKey);
      return createConnection(fileName);
    },
    openWithPassphrase: (fileUri, passphrase) =>
      openBlobDatabase(cachedBlobs, fileUri, {
        async openFile(path, bytes) {
          const isOpen = await callWorker('openMemoryDatabase', path, bytes, passphrase);
          return isOpen ? createConnection(path) : null;
        },
        takeFile: (path) => callWorker('takeMemoryFile', path),
      }),
  };
}
