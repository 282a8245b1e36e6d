import type { BackgroundTask } from '../../src/services/backgroundTask';

export interface ManualBackgroundTask extends BackgroundTask {
  runTask(): Promise<void>;
}

export function createManualBackgroundTask(): ManualBackgroundTask {
  let currentHandler: (() => Promise<void>) | undefined;
  return {
    setHandler(handler) {
      currentHandler = handler;
    },
    runTask: async () => currentHandler?.(),
  };
}
