import { getDocumentAsync, shareAsync } from '../../test/native/mocks/fileModules';

import { File, Paths } from 'expo-file-system';
import type { TextFile } from '@/services/interfaces/FileGateway';
import { createExpoFileGateway } from './expoFileGateway';

const CSV_FILE: TextFile = { name: 'sales.csv', mimeType: 'text/csv', text: '\uFEFF가\r\n' };

const gateway = createExpoFileGateway();

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function createCachedFile(relativePath: string, text: string) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('shareFile', () => {
  it('shares a file that has the given name and MIME type', async () => {
    await gateway.shareFile(CSV_FILE);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/sales\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  it('writes UTF-8 with the byte order mark and line endings unchanged', async () => {
    await gateway.shareFile(CSV_FILE);

    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xea, 0xb0, 0x80, 0x0d, 0x0a]);
  });

  it('overwrites an earlier export that has the same name', async () => {
    await gateway.shareFile(CSV_FILE);
    await gateway.shareFile({ ...CSV_FILE, text: 'a' });

    expect(await getSharedFile().text()).toBe('a');
  });
});

describe('pickFile', () => {
  it('returns the size in bytes and the text of the picked file', async () => {
    const { uri } = createCachedFile('DocumentPicker/backup.json', '"가나"');
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });

    const pickedFile = await gateway.pickFile();

    expect(pickedFile?.byteCount).toBe(8);
    expect(await pickedFile?.readText()).toBe('"가나"');
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await gateway.pickFile()).toBeNull();
  });
});

describe('deleteCachedFiles', () => {
  it('deletes the shared and picked copies', async () => {
    await gateway.shareFile(CSV_FILE);
    const pickedCopy = createCachedFile('DocumentPicker/backup.json', '{}');

    await gateway.deleteCachedFiles();

    expect([getSharedFile().exists, pickedCopy.exists]).toEqual([false, false]);
  });

  it('keeps the other files in the cache directory', async () => {
    const fontFile = createCachedFile('font.otf', '');

    await gateway.deleteCachedFiles();

    expect(fontFile.exists).toBe(true);
  });

  it('succeeds when there is nothing to delete', async () => {
    await gateway.deleteCachedFiles();

    await expect(gateway.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
