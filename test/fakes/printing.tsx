import { unescape } from 'es-toolkit';
import { Text } from 'react-native';

import type { HtmlViewProps, PrintJob } from '@/services/printing';

/** Returns the visible text of a document, with single spaces between its parts. */
export function extractHtmlText(html: string) {
  const body = html.slice(html.indexOf('<body'));
  return unescape(body.replace(/<[^>]*>/g, ' '))
    .replace(/\s+/g, ' ')
    .trim();
}

export function FakeHtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  return <Text aria-label={accessibilityLabel}>{extractHtmlText(html)}</Text>;
}

export function createFakePrinter() {
  return { printToPdf: jest.fn(async ({ fileName }: PrintJob) => `file:///cache/export/${fileName}`) };
}

export function createFakeFileSharer() {
  return { sharePdf: jest.fn(async (_uri: string, _dialogTitle: string) => {}) };
}
