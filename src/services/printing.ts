import type { Paper } from '@/domain/export/paper';

export interface PrintJob {
  /** A complete document. Its images must be inline, because iOS loads no local file while it prints. */
  html: string;
  paper: Paper;
  fileName: string;
}

export interface Printer {
  /** Returns the URI of the PDF, which stays valid until the next call. */
  printToPdf(job: PrintJob): Promise<string>;
}

export interface FileSharer {
  /** Resolves when the share sheet closes. Rejects if another one is open. */
  sharePdf(uri: string, dialogTitle: string): Promise<void>;
}

export interface HtmlViewProps {
  /** Shown without running scripts or following links. */
  html: string;
  accessibilityLabel: string;
}
