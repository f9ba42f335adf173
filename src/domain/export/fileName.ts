/** The ASCII characters that a file system or a file URI reserves, and the control characters. */
const UNSAFE_CHARACTER_PATTERN = /[^\w.,'()&+!\u00a0-\uffff-]/g;
const DEFAULT_BASE_NAME = 'Branchline';

export function getPdfFileName(tripTitle: string): string {
  const baseName = tripTitle
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || DEFAULT_BASE_NAME}.pdf`;
}
