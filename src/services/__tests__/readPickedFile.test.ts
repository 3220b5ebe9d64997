import { createMemoryFile } from '../../../dev/fakes/fakeFiles';
import { BYTES_PER_MEGABYTE, decodeUtf8, readPickedFile } from '../readPickedFile';

describe('readPickedFile', () => {
  it('reads a file whose size equals the limit', () => {
    const file = createMemoryFile('log.csv', new Uint8Array(BYTES_PER_MEGABYTE));
    expect(readPickedFile(file, 1).length).toBe(BYTES_PER_MEGABYTE);
  });

  it('refuses a file one byte above the limit', () => {
    const file = createMemoryFile('log.csv', new Uint8Array(BYTES_PER_MEGABYTE + 1));
    expect(() => readPickedFile(file, 1)).toThrow('exceeds maxMegabytes 1');
  });
});

describe('decodeUtf8', () => {
  it('drops a byte order mark', () => {
    expect(decodeUtf8(Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xa9), 'Save as UTF-8.')).toBe('é');
  });

  it('refuses Windows-1252 bytes with userMessage', () => {
    expect(() => decodeUtf8(Uint8Array.of(0x74, 0xe8, 0x73), 'Save as UTF-8.')).toThrow(
      expect.objectContaining({ userMessage: 'Save as UTF-8.' }),
    );
  });
});
