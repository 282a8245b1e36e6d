import type { CaptureSources, QueuedCapture } from '../../src/services/captureSources';

export interface MemoryCaptureSources extends CaptureSources {
  /** A link opened before the app subscribes is its launch link. */
  openLink(url: string): void;
  enqueueCapture(capture: QueuedCapture): void;
}

export function createMemoryCaptureSources(): MemoryCaptureSources {
  const listeners = new Set<(url: string) => void>();
  const launchUrls: string[] = [];
  const queuedCaptures = new Map<string, QueuedCapture>();

  return {
    subscribeToLinks(listener) {
      listeners.add(listener);
      for (const url of launchUrls.splice(0)) listener(url);
      return () => listeners.delete(listener);
    },
    listQueuedCaptures: async () => [...queuedCaptures.values()],
    removeQueuedCapture: async (id) => void queuedCaptures.delete(id),
    openLink(url) {
      if (listeners.size === 0) launchUrls.push(url);
      for (const listener of listeners) listener(url);
    },
    enqueueCapture: (capture) => void queuedCaptures.set(capture.id, capture),
  };
}
