import type { Services } from '../../src/services/services';

export type SpeechResult = { transcript: string } | 'canceled' | 'unavailable';

export interface WatchServices extends Pick<
  Services,
  'apiUrl' | 'fetch' | 'createUuid' | 'storage' | 'secureStorage' | 'connectivity' | 'haptics' | 'getLocale'
> {
  /** Shown on the phone, in the list of paired watches. */
  deviceName: string;
  isScreenRound: boolean;
  /** Opens the system's dictation screen. */
  recognizeSpeech(): Promise<SpeechResult>;
}
