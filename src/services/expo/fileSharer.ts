import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../printing';

export const fileSharer: FileSharer = {
  sharePdf: (uri, dialogTitle) =>
    shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle }),
};
