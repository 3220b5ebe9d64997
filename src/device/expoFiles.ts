import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, Files } from './files';

const EXPORT_DIRECTORY = 'exports';

/** The app's exports, then the directories that the Expo modules write to. */
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Returns the cache location of an export, and creates its directory. */
export function getExportFile(name: string): File {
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
    return asset ? { name: asset.name, open: () => openFileReader(asset.uri) } : null;
  },

  createExportFile(name) {
    const partialFile = getExportFile(`${name}.partial`);
    partialFile.create({ overwrite: true });
    const handle = partialFile.open(FileMode.WriteOnly);
    return {
      writeBytes: (bytes) => handle.writeBytes(bytes),
      async commit() {
        handle.close();
        const file = getExportFile(name);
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
