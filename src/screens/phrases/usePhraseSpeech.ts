import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Phrase } from '@/api/types';
import { selectVoice } from '@/domain/phrases/selectVoice';
import { useServices } from '@/services/ServicesContext';

export type SpeechStatus = 'idle' | 'speaking' | 'missingVoice' | 'failed';

export interface PhraseSpeech {
  getStatus: (phrase: Phrase) => SpeechStatus;
  /** Replaces the phrase that is being spoken. A `rate` of 1 is the normal speed. */
  speakPhrase: (phrase: Phrase, rate?: number) => Promise<void>;
  stopSpeaking: () => void;
}

/** Speaks one phrase at a time, and stops when the screen loses focus. */
export function usePhraseSpeech(): PhraseSpeech {
  const { speech } = useServices();
  const [playback, setPlayback] = useState<{ phraseId: string; status: SpeechStatus } | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const stopSpeaking = useCallback(() => {
    if (!controllerRef.current) return;
    controllerRef.current.abort();
    controllerRef.current = null;
    setPlayback(null);
    void speech.stopSpeaking();
  }, [speech]);

  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  async function playPhrase(phrase: Phrase, rate: number, signal: AbortSignal): Promise<SpeechStatus> {
    // Without this check the phone would read the phrase with a voice of another language.
    const voice = selectVoice(await speech.listVoices(), phrase.lang);
    if (!voice) return 'missingVoice';
    if (!signal.aborted) await speech.speakUtterance({ text: phrase.target, voice, rate });
    return 'idle';
  }

  async function speakPhrase(phrase: Phrase, rate = 1): Promise<void> {
    stopSpeaking();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setPlayback({ phraseId: phrase.id, status: 'speaking' });
    const status = await playPhrase(phrase, rate, signal).catch((): SpeechStatus => 'failed');
    if (!signal.aborted) setPlayback({ phraseId: phrase.id, status });
  }

  function getStatus(phrase: Phrase): SpeechStatus {
    return playback?.phraseId === phrase.id ? playback.status : 'idle';
  }

  return { getStatus, speakPhrase, stopSpeaking };
}
