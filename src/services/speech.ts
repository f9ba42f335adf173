export interface Voice {
  id: string;
  /** A BCP 47 tag such as "ja-JP". */
  languageTag: string;
  requiresNetwork: boolean;
}

export interface Utterance {
  text: string;
  voice: Voice;
  /** 1 is the normal speed. */
  rate: number;
}

export interface SpeechService {
  listVoices(): Promise<Voice[]>;
  /** Resolves when `utterance` ends or is stopped, and rejects if the speech engine fails. */
  speakUtterance(utterance: Utterance): Promise<void>;
  stopSpeaking(): Promise<void>;
}
