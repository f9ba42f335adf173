import { getAvailableVoicesAsync, speak, stop, type SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

import { getLanguageCode } from '@/domain/phrases/languages';

import type { SpeechService, Voice } from '../speech';

function getVoiceOptions({ id, languageTag }: Voice): SpeechOptions {
  // Without an ID iOS uses the user's preferred voice. Its voice list also holds novelty voices.
  if (Platform.OS === 'ios') return { language: languageTag };
  // Android passes `language` to Locale(String), which does not parse a region.
  return { language: getLanguageCode(languageTag), voice: id };
}

export const speech: SpeechService = {
  async listVoices() {
    const voices = await getAvailableVoicesAsync();
    return voices.map(({ identifier, language }) => ({
      id: identifier,
      languageTag: language,
      // expo-speech omits Android's isNetworkConnectionRequired. Google's engine puts it in the name.
      requiresNetwork: identifier.endsWith('-network'),
    }));
  },
  speakUtterance({ text, voice, rate }) {
    return new Promise((resolve, reject) => {
      speak(text, { ...getVoiceOptions(voice), rate, onDone: resolve, onStopped: resolve, onError: reject });
    });
  },
  stopSpeaking: stop,
};
