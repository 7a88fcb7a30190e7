import fc from 'fast-check';
import {
  backUpToBytes,
  createJournal,
  exportToText,
  readSections,
  restoreFile,
} from '@/test/support/journalFiles';
import {
  createEntry,
  RESTORED_SAMPLE_JOURNAL,
  SAMPLE_JOURNAL,
  SAMPLE_UID,
} from '@/test/support/sampleJournal';
import { BACKUP_PAGE_SIZE } from './backupFile';
import { describeTransferError } from './describeTransferError';

const PASSPHRASE = 'quiet river stones';

let exportText;
let backupBytes;

beforeAll(async () => {
  const journal = await createJournal(SAMPLE_JOURNAL);
  exportText = await exportToText(journal);
  backupBytes = await backUpToBytes(journal, PASSPHRASE);
});

const editExport = (changes) => JSON.stringify({ ...JSON.parse(exportText), ...changes });

function flipLastByte(bytes) {
  const copy = Buffer.from(bytes);
  copy[copy.length - 1] ^= 1;
  return copy;
}

test.each([
  ['renamed', () => exportText],
  ['minified', () => editExport({})],
  ['re-indented', () => JSON.stringify(JSON.parse(exportText), null, '\t')],
  ['given a byte-order mark and CRLF', () => `\uFEFF${exportText.replace(/\n/g, '\r\n')}`],
  [
    'reordered',
    () => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(exportText)).reverse())),
  ],
])('an export that was %s restores the same', async (_name, createContent) => {
  const journal = await createJournal();
  await restoreFile(journal, createContent(), { fileName: 'backup (1).txt', uid: SAMPLE_UID });
  expect(await readSections(journal.database)).toEqual(RESTORED_SAMPLE_JOURNAL);
});

test.each([
  ['an empty file', () => '', /is empty/, {}],
  ['an export cut in half', () => exportText.slice(0, exportText.length / 2), /cut short/, {}],
  ['another app’s JSON', () => '{"version": 1, "entries": []}', /not a Hyssop export/, {}],
  ['plain text', () => 'Dear diary', /not a Hyssop export/, {}],
  ['a photograph', () => Buffer.from('ffd8ffe000104a464946', 'hex'), /not a Hyssop export/, {}],
  ['a newer format', () => editExport({ version: 2, confessions: {} }), /Update the app/, {}],
  [
    'an export in Latin-1',
    () => Buffer.from(exportText.replace(/[^\n -ÿ]/g, '?'), 'latin1'),
    /UTF-8/,
    {},
  ],
  ['a stray comma', () => exportText.replace('{', '{,'), /no longer valid JSON/, {}],
  ['a missing section', () => editExport({ checkIns: undefined }), /checkIns is missing/, {}],
  ['an invalid value', () => exportText.replace('"mood":2', '"mood":9'), /checkIns\[0\]\.mood/, {}],
  ['a repeated id', () => exportText.replace('"entry-2"', '"entry-1"'), /confessions\[1\]\.id/, {}],
  [
    'an entry past the length limit',
    () => exportText.replace('I kept the change.', 'a'.repeat(10_001)),
    /confessions\[2\]\.text/,
    {},
  ],
  [
    'a wrong passphrase',
    () => backupBytes,
    /passphrase does not open/,
    { passphrase: 'Quiet river stones' },
  ],
  [
    'a backup cut within a page',
    () => backupBytes.subarray(0, -100),
    /cut short/,
    { fileName: 'old.hyssop' },
  ],
  [
    'a backup cut between pages',
    () => backupBytes.subarray(0, -BACKUP_PAGE_SIZE),
    /incomplete/,
    {},
  ],
  ['a backup with a changed byte', () => flipLastByte(backupBytes), /damaged/, {}],
])(
  '%s is refused with its cause and changes nothing',
  async (_name, createContent, expectedMessage, options) => {
    const journal = await createJournal({ confessions: [createEntry({ id: 'local' })] });
    const rowsBefore = await readSections(journal.database);
    const message = await restoreFile(journal, createContent(), {
      passphrase: PASSPHRASE,
      ...options,
    }).catch(describeTransferError);
    expect(message).toMatch(expectedMessage);
    expect(await readSections(journal.database)).toEqual(rowsBefore);
  }
);

test('an export cut at any byte after its format name is reported as truncated', async () => {
  const journal = await createJournal();
  const bytes = Buffer.from(exportText.trimEnd());
  const length = fc.integer({ min: exportText.indexOf(','), max: bytes.length - 1 });
  await fc.assert(
    fc.asyncProperty(length, (byteCount) =>
      expect(restoreFile(journal, bytes.subarray(0, byteCount))).rejects.toMatchObject({
        code: 'truncated',
      })
    )
  );
});
