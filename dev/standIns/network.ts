import type { Connectivity } from '../../src/services/connectivity';
import type { Services } from '../../src/services/services';
import type { DevSettingsStore } from '../settings';

export function createSwitchedConnectivity(settings: DevSettingsStore): Connectivity {
  return {
    subscribe(listener) {
      listener(settings.getState().isOnline);
      return settings.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      });
    },
  };
}

/** While `isOnline` is false, no request leaves and no response arrives. */
export function createSwitchedFetch(settings: DevSettingsStore, fetch: Services['fetch']): Services['fetch'] {
  function assertOnline() {
    if (!settings.getState().isOnline) throw new TypeError('Network request failed: isOnline is false');
  }

  return async (request) => {
    assertOnline();
    const response = await fetch(request);
    assertOnline();
    return response;
  };
}
