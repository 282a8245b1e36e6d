import type { Dictation } from '../../src/services/dictation';
import { createPermission, type DevSettingsStore } from '../settings';

/** Delivers `dictationTranscript` one word every `wordIntervalMs`. */
export function createScriptedDictation(settings: DevSettingsStore, wordIntervalMs: number): Dictation {
  return {
    startListening(listener) {
      const { dictationOutcome, dictationTranscript, microphonePermission } = settings.getState();
      const words = dictationTranscript.split(' ');
      let deliveredWordCount = 0;
      let isActive = true;
      let timer = setTimeout(advanceScript, wordIntervalMs);
      void createPermission(settings, 'microphonePermission').requestPermission();

      function cancelListening() {
        isActive = false;
        clearTimeout(timer);
      }

      function stopListening() {
        if (!isActive) return;
        cancelListening();
        if (microphonePermission === 'denied') listener.onFail('permission_denied');
        else if (dictationOutcome === 'no_speech' || dictationOutcome === 'unavailable')
          listener.onFail(dictationOutcome);
        else listener.onFinish(dictationTranscript);
      }

      function advanceScript() {
        const hasSpeech = microphonePermission !== 'denied' && ['transcribe', 'listen'].includes(dictationOutcome);
        if (hasSpeech && deliveredWordCount < words.length) {
          deliveredWordCount += 1;
          timer = setTimeout(advanceScript, wordIntervalMs);
          listener.onTranscript(words.slice(0, deliveredWordCount).join(' '));
        } else if (!hasSpeech || dictationOutcome === 'transcribe') {
          stopListening();
        }
      }

      return { stopListening, cancelListening };
    },
  };
}
