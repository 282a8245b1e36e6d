import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';

import type { Dictation, DictationFailure } from '../dictation';
import { getDeviceLocale } from './locale';

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationFailure>> = {
  'not-allowed': 'permission_denied',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
};

export const dictation: Dictation = {
  startListening(listener) {
    let phase: 'starting' | 'listening' | 'ended' = 'starting';
    let transcript = '';
    let subscriptions: { remove(): void }[] = [];

    function endSession() {
      phase = 'ended';
      for (const subscription of subscriptions) subscription.remove();
    }

    /** Words that were recognised before a failure are still delivered. */
    function reportResult(failure: DictationFailure) {
      if (phase === 'ended') return;
      endSession();
      if (transcript) listener.onFinish(transcript);
      else listener.onFail(failure);
    }

    async function startRecognizer() {
      const { granted } = await recognizer.requestPermissionsAsync();
      if (phase === 'ended') return;
      if (!granted) return reportResult('permission_denied');
      if (!recognizer.isRecognitionAvailable()) return reportResult('unavailable');

      subscriptions = [
        recognizer.addListener('result', ({ results }) => {
          transcript = results[0]?.transcript.trim() || transcript;
          listener.onTranscript(transcript);
        }),
        recognizer.addListener('error', ({ error }) => reportResult(FAILURES[error] ?? 'unavailable')),
        recognizer.addListener('end', () => reportResult('no_speech')),
      ];
      phase = 'listening';
      recognizer.start({ lang: getDeviceLocale().languageTag, interimResults: true, iosTaskHint: 'dictation' });
    }

    startRecognizer().catch(() => reportResult('unavailable'));

    return {
      stopListening() {
        if (phase === 'listening') recognizer.stop();
        else reportResult('no_speech');
      },
      cancelListening() {
        const wasListening = phase === 'listening';
        endSession();
        if (wasListening) recognizer.abort();
      },
    };
  },
};
