import type { FileSharer, Printer } from '@/services/printing';

/** A page cannot write a PDF, so the "file" is the HTML itself. */
export const printer: Printer = {
  printToPdf: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};

/** Opens the document in a tab from which the browser's Print command saves it as a PDF. */
export const fileSharer: FileSharer = {
  async sharePdf(uri) {
    if (!window.open(uri, '_blank')) throw new Error(`The browser blocked the tab for uri (${uri})`);
  },
};
