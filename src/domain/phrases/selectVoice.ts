import { orderBy } from 'es-toolkit';

import type { Voice } from '@/services/speech';

import { getLanguageCode } from './languages';

/** Other codes that phones report for a language. Android still uses the withdrawn "iw" and "in". */
const CODE_BY_ALIAS: Partial<Record<string, string>> = { cmn: 'zh', fil: 'tl', in: 'id', iw: 'he', nb: 'no' };

/** For other languages with several variants the default region equals the code, as in pt-PT. */
const DEFAULT_REGION_BY_CODE: Partial<Record<string, string>> = { en: 'US', zh: 'CN' };

function getSpokenLanguageCode(tag: string): string {
  // zh-HK is Cantonese, which a Mandarin voice must not replace. Android names it yue-HK.
  if (tag === 'zh-HK') return 'yue';
  const code = getLanguageCode(tag);
  return CODE_BY_ALIAS[code] ?? code;
}

function getPreferredRegion(tag: string): string {
  return tag.match(/-([A-Z]{2})$/)?.[1] ?? DEFAULT_REGION_BY_CODE[tag] ?? tag.toUpperCase();
}

/** Returns a voice that speaks `languageTag`, preferring one that works offline, then the tag's region. */
export function selectVoice(voices: Voice[], languageTag: string): Voice | undefined {
  const code = getSpokenLanguageCode(languageTag);
  const region = getPreferredRegion(languageTag);
  const [bestVoice] = orderBy(
    voices.filter((voice) => getSpokenLanguageCode(voice.languageTag) === code),
    [(voice) => !voice.requiresNetwork, (voice) => voice.languageTag.endsWith(`-${region}`)],
    ['desc', 'desc'],
  );
  return bestVoice;
}
