import { readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { createTestPhone, readRepackedFixture } from '../../../../test/backups';

const ORIGINAL = Uint8Array.from(readFileSync('test/fixtures/backup-v1.zip'));
const ENTRIES = Object.entries(unzipSync(ORIGINAL));

async function restoreOntoEmptyPhone(bytes: Uint8Array) {
  const phone = await createTestPhone();
  await phone.restore(bytes);
  return phone.readData();
}

function renameEntries(getName: (name: string) => string) {
  return Object.fromEntries(ENTRIES.map(([name, bytes]) => [getName(name), bytes]));
}

it.each<[string, () => Uint8Array]>([
  ['its entries in reverse order', () => zipSync(Object.fromEntries([...ENTRIES].reverse()))],
  ['a top directory', () => zipSync(renameEntries((name) => `Sauvegarde été/${name}`))],
  ['backslashes', () => zipSync(renameEntries((name) => `backup/${name}`.replace(/\//g, '\\')))],
  [
    'the metadata of macOS',
    () =>
      zipSync({
        ...renameEntries((name) => `backup/${name}`),
        'backup/.DS_Store': strToU8('metadata'),
        '__MACOSX/backup/._manifest.json': strToU8('metadata'),
      }),
  ],
  ['ZIP64 records', () => readRepackedFixture('zip64.zip')],
  ['data descriptors', () => readRepackedFixture('streamed.zip')],
])('restores a backup that was zipped again with %s', async (_description, buildFile) => {
  expect(await restoreOntoEmptyPhone(buildFile())).toEqual(await restoreOntoEmptyPhone(ORIGINAL));
});
