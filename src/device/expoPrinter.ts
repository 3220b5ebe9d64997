import { File } from 'expo-file-system';

import { getExportFile } from './expoFiles';
import type { Printer } from './printer';

export const expoPrinter: Printer = {
  async printToPdf(html, fileName) {
    const { printToFileAsync } = await import('expo-print');
    const file = getExportFile(fileName);
    await new File((await printToFileAsync({ html })).uri).move(file, { overwrite: true });
    return { name: fileName, uri: file.uri };
  },
};
