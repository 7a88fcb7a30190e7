import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileExchange } from '@/device/fileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = '0123456789';

function mockPickedFile(assetFields = {}) {
  const file = new File(Paths.document, 'picked.txt');
  file.create({ overwrite: true });
  file.write(CONTENT);
  const asset = { uri: file.uri, name: 'backup (1).txt', size: CONTENT.length, ...assetFields };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

beforeEach(() => fileExchange.deleteAllFiles());

test('appended text is read back by byte range', async () => {
  const file = await fileExchange.createFile('export.json');
  await fileExchange.appendText(file, 'ab');
  await fileExchange.appendText(file, 'écd');
  expect([...(await fileExchange.readBytes(file, 1, 3))]).toEqual([0x62, 0xc3, 0xa9]);
});

test('a shared file stays cached for the receiving app', async () => {
  const file = await fileExchange.createFile('export.json');
  await fileExchange.shareFile(file, 'application/json');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/json' });
  expect(new File(file.uri).exists).toBe(true);
});

test('deleteAllFiles removes a cached export', async () => {
  const file = await fileExchange.createFile('export.json');
  await fileExchange.deleteAllFiles();
  expect(new File(file.uri).exists).toBe(false);
});

test('a share sheet that fails to open is reported', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  const file = await fileExchange.createFile('export.json');
  await expect(fileExchange.shareFile(file, 'application/json')).rejects.toMatchObject({
    code: 'share_failed',
  });
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileExchange.pickFile(CONTENT.length)).toBeNull();
});

test('a picked file at the size limit is cached', async () => {
  mockPickedFile();
  const file = await fileExchange.pickFile(CONTENT.length);
  expect(await new File(file.uri).text()).toBe(CONTENT);
});

test('the picker’s copy is removed on iOS, and the original is kept on Android', async () => {
  const { uri } = mockPickedFile();
  await fileExchange.pickFile(CONTENT.length);
  expect(new File(uri).exists).toBe(Platform.OS === 'android');
});

test.each([CONTENT.length, null])(
  'a file over the limit with reported size %s is refused',
  async (size) => {
    mockPickedFile({ size });
    await expect(fileExchange.pickFile(CONTENT.length - 1)).rejects.toMatchObject({
      code: 'too_large',
    });
    expect(new Directory(Paths.cache, 'transfer').list()).toEqual([]);
  }
);
