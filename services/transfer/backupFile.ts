import { TransferError } from '@/core/transfer/TransferError';
import { normalizePassphrase } from '@/core/transfer/passphrase';
import { DatabaseError } from '../database/DatabaseError';
import type { DatabaseDriver, SqlConnection } from '../database/driver';
import { runTransaction } from '../database/journalDatabase';
import type { CachedFile } from './fileExchange';
import type { ChunkSource } from './parseExport';

// A backup is a SQLCipher 4 database that holds the export document, in parts.

export const BACKUP_EXTENSION = '.hyssop';
export const BACKUP_PAGE_SIZE = 4096;

/** "HYSP" in ASCII. */
const APPLICATION_ID = 0x48595350;
const CONTAINER_VERSION = 1;

const CONTAINER_SCHEMA = `
PRAGMA application_id = ${APPLICATION_ID};
PRAGMA user_version = ${CONTAINER_VERSION};
CREATE TABLE export_parts (position INTEGER PRIMARY KEY, json TEXT NOT NULL);
`;

type BackupAccess = { databaseDriver: DatabaseDriver; file: CachedFile; passphrase: string };

export function writeBackupFile(
  access: BackupAccess,
  writeDocument: (writeText: (text: string) => Promise<unknown>) => Promise<void>
): Promise<void> {
  return withConnection(access, (connection) =>
    runTransaction(connection, async () => {
      await connection.execute(CONTAINER_SCHEMA);
      await writeDocument((text) =>
        connection.query('INSERT INTO export_parts (json) VALUES (?)', [text])
      );
    })
  );
}

export async function readBackupFile<Result>(
  access: BackupAccess,
  readDocument: (source: ChunkSource) => Promise<Result>
): Promise<Result> {
  try {
    return await withConnection(access, async (connection) => {
      const readValue = async (sql: string, ...parameters: number[]) =>
        (await connection.query(sql, parameters))[0]?.[0];

      if ((await readValue('PRAGMA application_id')) !== APPLICATION_ID) {
        throw new TransferError('foreign');
      }
      if (Number(await readValue('PRAGMA user_version')) > CONTAINER_VERSION) {
        throw new TransferError('newer_format');
      }
      return readDocument({
        chunkCount: Number(await readValue('SELECT max(position) FROM export_parts')),
        async readChunk(index) {
          const json = await readValue(
            'SELECT json FROM export_parts WHERE position = ?',
            index + 1
          );
          if (typeof json !== 'string') throw new TransferError('damaged');
          return json;
        },
      });
    });
  } catch (error) {
    // SQLCipher reports a page that fails authentication as corruption or as a generic error.
    const isDamaged = error instanceof DatabaseError && ['corrupt', 'unknown'].includes(error.code);
    throw isDamaged ? new TransferError('damaged') : error;
  }
}

async function withConnection<Result>(
  { databaseDriver, file, passphrase }: BackupAccess,
  task: (connection: SqlConnection) => Promise<Result>
): Promise<Result> {
  const connection = await databaseDriver.openWithPassphrase(
    file.uri,
    normalizePassphrase(passphrase)
  );
  if (!connection) throw new TransferError('wrong_passphrase');
  try {
    return await task(connection);
  } finally {
    await connection.close();
  }
}
