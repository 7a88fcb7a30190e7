import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { databaseDriver } from '@/device/databaseDriver';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
}));

const HEX_KEY = 'ab'.repeat(32);
const BACKUP_URI = 'file:///mock/cache/transfer/backup.hyssop';

/** `readError` is the SQLite message with which the first read of the file fails. */
function mockDatabase({
  cipherVersionRows = [['4.7.0 community']],
  integrityRows = [],
  readError,
} = {}) {
  const statements = [];
  const database = {
    statements,
    async execAsync(sql) {
      statements.push(sql);
      if (readError && !sql.startsWith('PRAGMA')) {
        throw new Error(`Calling the 'execAsync' function has failed\n→ Caused by: ${readError}`);
      }
    },
    async prepareAsync(sql) {
      statements.push(sql);
      const rows = sql === 'PRAGMA cipher_integrity_check' ? integrityRows : cipherVersionRows;
      return {
        executeForRawResultAsync: async () => ({ getAllAsync: async () => rows }),
        finalizeAsync: async () => undefined,
      };
    },
    closeAsync: jest.fn(async () => undefined),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return database;
}

test('the key is the first statement', async () => {
  const { statements } = mockDatabase();
  await databaseDriver.openDatabase('journal.db', HEX_KEY);
  expect(statements[0]).toBe(`PRAGMA key = "x'${HEX_KEY}'"`);
});

test.each([
  ['the journal', () => databaseDriver.openDatabase('journal.db', HEX_KEY)],
  ['a backup', () => databaseDriver.openWithPassphrase(BACKUP_URI, 'quiet river')],
])('a build without SQLCipher refuses to open %s', async (_name, openFile) => {
  const { closeAsync } = mockDatabase({ cipherVersionRows: [] });
  await expect(openFile()).rejects.toMatchObject({ code: 'cipher_missing' });
  expect(closeAsync).toHaveBeenCalled();
});

test.each([
  ["the Lord's mercy", `PRAGMA key = 'the Lord''s mercy'`],
  [`X'${HEX_KEY}'`, `PRAGMA key = ' X''${HEX_KEY}'''`],
])('the passphrase %s reaches SQLCipher as text', async (passphrase, expectedStatement) => {
  const { statements } = mockDatabase();
  await databaseDriver.openWithPassphrase(BACKUP_URI, passphrase);
  expect(statements[0]).toBe(expectedStatement);
});

test('a backup is opened where it is cached', async () => {
  mockDatabase();
  await databaseDriver.openWithPassphrase(BACKUP_URI, 'quiet river');
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'backup.hyssop',
    expect.anything(),
    expect.stringContaining('file:///mock/cache/transfer')
  );
});

test('a wrong passphrase gives null', async () => {
  mockDatabase({ readError: 'Error code 26: file is not a database' });
  expect(await databaseDriver.openWithPassphrase(BACKUP_URI, 'quiet river')).toBeNull();
});

test('a truncated backup is reported as corrupt, not as a wrong passphrase', async () => {
  mockDatabase({ readError: 'Error code 11: database disk image is malformed' });
  await expect(databaseDriver.openWithPassphrase(BACKUP_URI, 'quiet river')).rejects.toMatchObject({
    code: 'corrupt',
  });
});

test.each([
  ['corrupt', [['HMAC verification failed for page 5']]],
  ['unknown', []],
])(
  '"out of memory" is reported as %s if the integrity check returns %j',
  async (code, integrityRows) => {
    const database = mockDatabase({ integrityRows });
    const connection = await databaseDriver.openDatabase('journal.db', HEX_KEY);
    database.execAsync = () => Promise.reject(new Error('Error code 7: out of memory'));
    await expect(connection.execute('COMMIT')).rejects.toMatchObject({ code });
  }
);

test('a query whose last page failed its HMAC check is reported as corrupt', async () => {
  const database = mockDatabase({ integrityRows: [['HMAC verification failed for page 4']] });
  const connection = await databaseDriver.openDatabase('journal.db', HEX_KEY);
  // SQLCipher 4.7 completes that query with truncated text, and fails the statement after it.
  database.execAsync = () => Promise.reject(new Error('Error code 7: out of memory'));
  await expect(connection.query('SELECT text FROM confessions', [])).rejects.toMatchObject({
    code: 'corrupt',
  });
});

test('deleting a database also deletes its rollback journal', async () => {
  const files = ['journal.db', 'journal.db-journal'].map(
    (name) => new File(Paths.document, 'SQLite', name)
  );
  files.forEach((file) => file.create({ intermediates: true }));
  expect(await databaseDriver.hasDatabase('journal.db')).toBe(true);
  await databaseDriver.deleteDatabase('journal.db');
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
