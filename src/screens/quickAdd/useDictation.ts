import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { DictationFailure, DictationSession } from '../../services/dictation';
import { useServices } from '../../services/ServicesContext';

/** Listens while `isListening` is true, and stops when the caller unmounts. */
export function useDictation(startsListening: boolean, onFinish: (transcript: string) => void) {
  const { dictation } = useServices();
  const [isListening, setIsListening] = useState(startsListening);
  const [transcript, setTranscript] = useState('');
  const [failure, setFailure] = useState<DictationFailure>();
  const session = useRef<DictationSession>(undefined);

  const handleFinish = useEffectEvent((finalTranscript: string) => {
    setIsListening(false);
    onFinish(finalTranscript);
  });

  useEffect(() => {
    if (!isListening) return;
    const currentSession = dictation.startListening({
      onTranscript: setTranscript,
      onFinish: (finalTranscript) => handleFinish(finalTranscript),
      onFail(reason) {
        setIsListening(false);
        setFailure(reason);
      },
    });
    session.current = currentSession;
    return () => currentSession.cancelListening();
  }, [dictation, isListening]);

  function startListening() {
    setTranscript('');
    setFailure(undefined);
    setIsListening(true);
  }

  return {
    isListening,
    transcript,
    failure,
    startListening,
    stopListening: () => session.current?.stopListening(),
    cancelListening: () => setIsListening(false),
    dismissFailure: () => setFailure(undefined),
  };
}
