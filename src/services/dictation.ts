export type DictationFailure = 'permission_denied' | 'no_speech' | 'unavailable';

export interface DictationListener {
  onTranscript: (transcript: string) => void;
  /** Exactly one of `onFinish` and `onFail` is called, unless the session is cancelled. */
  onFinish: (transcript: string) => void;
  onFail: (failure: DictationFailure) => void;
}

export interface DictationSession {
  /** Stops listening and delivers the final transcript. */
  stopListening(): void;
  cancelListening(): void;
}

export interface Dictation {
  startListening(listener: DictationListener): DictationSession;
}
