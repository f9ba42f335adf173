import type { SpeechService } from '@/services/speech';

const STOP_ERROR_CODES: SpeechSynthesisErrorCode[] = ['canceled', 'interrupted'];

/** expo-speech's web version never resolves its voice list in a browser that has no voices. */
export function createSpeechService(): SpeechService {
  // Chromium loads the voices in the background after the first call.
  speechSynthesis.getVoices();

  return {
    async listVoices() {
      return speechSynthesis.getVoices().map(({ voiceURI, lang, localService }) => ({
        id: voiceURI,
        languageTag: lang,
        requiresNetwork: !localService,
      }));
    },
    speakUtterance({ text, voice, rate }) {
      return new Promise((resolve, reject) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = voice.languageTag;
        utterance.rate = rate;
        utterance.onend = () => resolve();
        utterance.onerror = ({ error }) =>
          STOP_ERROR_CODES.includes(error)
            ? resolve()
            : reject(new Error(`speechSynthesis failed: ${error}`));
        speechSynthesis.speak(utterance);
      });
    },
    stopSpeaking: async () => speechSynthesis.cancel(),
  };
}
