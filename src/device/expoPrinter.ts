import { File } from 'expo-file-system';

import { prepareExportFile } from './expoFiles';
import type { Printer } from './printer';

export const expoPrinter: Printer = {
  async printToPdf({ html, page: { widthPt, heightPt, marginPt }, fileName }) {
    const { printToFileAsync } = await import('expo-print');
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's web view would otherwise apply the system font scale to the page.
      textZoom: 100,
    });
    // expo-print names the file with a UUID, which the share sheet would show.
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    return { name: fileName, uri: file.uri };
  },
};
