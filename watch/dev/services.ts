import type { DevSettingsStore } from '../../dev/settings';
import type { Services } from '../../src/services/services';
import type { WatchServices } from '../src/services';

/** A watch on a phone's stand-ins. The two apps use different storage keys, so they share no session. */
export function createStandInWatchServices(
  services: Services,
  settings: DevSettingsStore,
  isScreenRound = true,
): WatchServices {
  return {
    ...services,
    deviceName: 'Wear OS watch',
    isScreenRound,
    async recognizeSpeech() {
      const { dictationOutcome, dictationTranscript } = settings.getState();
      if (dictationOutcome === 'unavailable') return 'unavailable';
      return dictationOutcome === 'no_speech' ? 'canceled' : { transcript: dictationTranscript };
    },
  };
}
