import type { Utterance, Voice } from '@/services/speech';

export function buildVoice(languageTag: string, overrides: Partial<Voice> = {}): Voice {
  return { id: languageTag, languageTag, requiresNetwork: false, ...overrides };
}

/** Like a phone, this queues an utterance behind the current one. None ends before `finishSpeaking`. */
export function createFakeSpeech() {
  const queue: { utterance: Utterance; resolve: () => void; reject: (error: Error) => void }[] = [];

  return {
    listVoices: jest.fn(async () => [buildVoice('en-US'), buildVoice('de-DE')]),
    speakUtterance: (utterance: Utterance) =>
      new Promise<void>((resolve, reject) => queue.push({ utterance, resolve, reject })),
    async stopSpeaking() {
      for (const { resolve } of queue.splice(0)) resolve();
    },
    getCurrentUtterance: () => queue.at(0)?.utterance,
    finishSpeaking: () => queue.shift()?.resolve(),
    failSpeaking: () => queue.shift()?.reject(new Error('The speech engine failed')),
  };
}
