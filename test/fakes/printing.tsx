import { Text } from 'react-native';

import type { HtmlViewProps, PrintJob } from '@/services/printing';

import { extractHtmlText } from './extractHtmlText';

export function FakeHtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  return <Text aria-label={accessibilityLabel}>{extractHtmlText(html)}</Text>;
}

export function createFakePrinter() {
  return { printToPdf: jest.fn(async ({ fileName }: PrintJob) => `file:///cache/export/${fileName}`) };
}

export function createFakeFileSharer() {
  return { sharePdf: jest.fn(async (_uri: string, _dialogTitle: string) => {}) };
}
