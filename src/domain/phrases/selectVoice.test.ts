import { buildVoice } from '../../../test/fakes/speech';
import { selectVoice } from './selectVoice';

it.each([
  ['ja', ['en-US', 'ja-JP'], 'ja-JP'],
  ['ja', ['en-US'], undefined],
  ['pt', ['pt-BR', 'pt-PT'], 'pt-PT'],
  ['pt-BR', ['pt-PT', 'pt-BR'], 'pt-BR'],
  ['pt-BR', ['pt-PT'], 'pt-PT'],
  ['zh', ['zh-HK', 'zh-TW', 'zh-CN'], 'zh-CN'],
  ['zh', ['zh-HK'], undefined],
  ['zh-HK', ['zh-CN', 'yue-HK'], 'yue-HK'],
  ['he', ['iw-IL'], 'iw-IL'],
  ['no', ['nb-NO'], 'nb-NO'],
  ['fi', ['fil-PH'], undefined],
])('for %s among %j selects %s', (languageTag, voiceTags, expected) => {
  const voices = voiceTags.map((tag) => buildVoice(tag));

  expect(selectVoice(voices, languageTag)?.languageTag).toBe(expected);
});

it('prefers a voice that works offline', () => {
  const voices = [buildVoice('de-DE', { requiresNetwork: true }), buildVoice('de-AT')];

  expect(selectVoice(voices, 'de')?.languageTag).toBe('de-AT');
});
