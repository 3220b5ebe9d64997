import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, Files } from './files';

const EXPORT_DIRECTORY = 'exports';
const PICKER_DIRECTORY = 'DocumentPicker';

/** On Android, the receiving app may still be reading an export after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** The app's exports, then the directories that the Expo modules write to. */
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, PICKER_DIRECTORY, 'ImagePicker', 'ImageManipulator', 'Print'];

function deleteCachedFiles(directoryName: string, isUnused: (file: File) => boolean): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (entry instanceof File && isUnused(entry)) entry.delete();
  }
}

/** Returns the cache location of a new export. Creates its directory, and deletes expired exports there. */
export function prepareExportFile(name: string): File {
  const cutoff = Date.now() - EXPORT_RETENTION_MS;
  deleteCachedFiles(EXPORT_DIRECTORY, ({ lastModified }) => lastModified !== null && lastModified < cutoff);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

function openFileReader(uri: string): FileReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export const expoFiles: Files = {
  async pickFile() {
    // No type filter: file providers report CSV and GPX under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (asset === undefined) return null;
    const copyName = new File(asset.uri).name;
    deleteCachedFiles(PICKER_DIRECTORY, ({ name }) => name !== copyName);
    return { name: asset.name, open: () => openFileReader(asset.uri) };
  },

  createExportFile(name) {
    const file = prepareExportFile(name);
    const partialFile = new File(file.parentDirectory, `${name}.partial`);
    partialFile.create({ overwrite: true });
    const handle = partialFile.open(FileMode.WriteOnly);
    return {
      writeBytes: (bytes) => handle.writeBytes(bytes),
      async commit() {
        handle.close();
        await partialFile.move(file, { overwrite: true });
        return { name, uri: file.uri };
      },
      abort() {
        handle.close();
        partialFile.delete();
      },
    };
  },

  async clearCache() {
    for (const name of CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
