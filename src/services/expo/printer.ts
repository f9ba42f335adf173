import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printing';

export const printer: Printer = {
  async printToPdf({ html, paper: { widthPt, heightPt, marginPt }, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // iOS reads `margins`, and Android reads the document's @page rule.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android otherwise applies the phone's font scale to the page.
      textZoom: 100,
    });

    // The printed file has a random name, which the share sheet would pass on.
    const directory = new Directory(Paths.cache, 'export');
    if (directory.exists) directory.delete();
    directory.create();
    const namedFile = new File(directory, fileName);
    await new File(uri).move(namedFile);
    return namedFile.uri;
  },
};
