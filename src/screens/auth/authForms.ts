import { Transform } from 'class-transformer';
import { IsEmail } from 'class-validator';
import { trim } from 'es-toolkit';

import { IsText } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import { i18n } from '@/i18n/i18n';

export const CODE_LENGTH = 6;

const SURROUNDING_PUNCTUATION = [...'"“”().,;'];

/** Also accepts an address as a mail app copies it: "Mia <mia@example.com>" or "mailto:mia@example.com". */
export function normalizeEmail(text: string): string {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase();
  const address = /<(.+)>/.exec(normalizedText)?.[1] ?? normalizedText;
  return trim(address.trim(), SURROUNDING_PUNCTUATION).replace(/^mailto:/, '');
}

/** Returns the digits typed so far, or the code within a pasted sentence. */
function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const codeText = /\b\d{3}[ -]?\d{3}\b/.exec(normalizedText)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** A whole code that is pasted after `previousCode` replaces it. */
export function normalizeCode(text: string, previousCode = ''): string {
  const appendedCode = extractCode(text.slice(previousCode.length));
  return appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text);
}

export class EmailForm {
  @Transform(({ value }: { value: string }) => normalizeEmail(value))
  @IsEmail({}, { message: () => i18n.t('auth:email.invalid') })
  email = '';
}

export class DisplayNameForm {
  @IsText(limits.displayNameLength, () => i18n.t('auth:displayName.required'))
  displayName = '';
}
