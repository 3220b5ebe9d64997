import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { expoFiles } from '../expoFiles';

jest.mock('expo-document-picker');

function createCacheFile(path: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function listExportNames(): string[] {
  return new Directory(Paths.cache, 'exports').list().map(({ name }) => name);
}

async function exportBytes(name: string, ...chunks: number[][]) {
  const writer = expoFiles.createExportFile(name);
  for (const chunk of chunks) writer.writeBytes(Uint8Array.from(chunk));
  return new File((await writer.commit()).uri);
}

function pickCopy({ uri }: File) {
  const assets = [{ name: 'backup.zip', uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return expoFiles.pickFile();
}

afterEach(() => expoFiles.clearCache());

describe('pickFile', () => {
  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await expoFiles.pickFile()).toBeNull();
  });

  it('reads ranges of the picked file in any order, up to its end', async () => {
    const copy = createCacheFile('DocumentPicker/copy.zip', Uint8Array.of(0, 1, 2, 3, 4));
    const reader = (await pickCopy(copy))!.open();
    expect(reader.sizeBytes).toBe(5);
    expect([...reader.readBytes(3, 10)]).toEqual([3, 4]);
    expect([...reader.readBytes(1, 2)]).toEqual([1, 2]);
  });

  it('deletes the copy of an earlier pick', async () => {
    const earlierCopy = createCacheFile('DocumentPicker/earlier.zip', 'earlier');
    await pickCopy(createCacheFile('DocumentPicker/copy.zip', 'copy'));
    expect(earlierCopy.exists).toBe(false);
  });

  it('keeps the copy of an earlier pick when the picker is cancelled', async () => {
    const earlierCopy = createCacheFile('DocumentPicker/earlier.zip', 'earlier');
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await expoFiles.pickFile();
    expect(earlierCopy.exists).toBe(true);
  });
});

describe('createExportFile', () => {
  it('writes the chunks in order', async () => {
    expect([...(await (await exportBytes('a.zip', [1, 2], [3])).bytes())]).toEqual([1, 2, 3]);
  });

  it('replaces a longer export of the same name', async () => {
    await exportBytes('a.zip', [1, 2, 3]);
    expect([...(await (await exportBytes('a.zip', [4])).bytes())]).toEqual([4]);
  });

  it.each([
    [true, 23],
    [false, 25],
  ])('leaves `exists` %s on an export that is %i hours old', async (exists, ageHours) => {
    const earlierExport = await exportBytes('a.zip', [1]);
    jest.spyOn(Date, 'now').mockReturnValueOnce(earlierExport.lastModified! + ageHours * 3_600_000);
    await exportBytes('b.zip', [2]);
    expect(earlierExport.exists).toBe(exists);
  });

  it('gives the file its name only at commit', async () => {
    const writer = expoFiles.createExportFile('a.zip');
    expect(listExportNames()).not.toContain('a.zip');
    await writer.commit();
    expect(listExportNames()).toEqual(['a.zip']);
  });

  it('leaves no file after abort', () => {
    const writer = expoFiles.createExportFile('a.zip');
    writer.writeBytes(Uint8Array.of(1));
    writer.abort();
    expect(listExportNames()).toEqual([]);
  });
});

describe('clearCache', () => {
  it.each(['exports', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'])(
    'deletes the files in %s',
    async (directoryName) => {
      const file = createCacheFile(`${directoryName}/copy`, 'private');
      await expoFiles.clearCache();
      expect(file.exists).toBe(false);
    },
  );

  it('keeps other cached files, such as the icon font', async () => {
    const file = createCacheFile('ExponentAsset-icons.ttf', 'font');
    await expoFiles.clearCache();
    expect(file.exists).toBe(true);
  });
});
